import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {PickerRequest} from './DatePicker';

type Mode = PickerRequest['mode'];

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** The native pickers work in the phone's zone, so both ways use local fields. */
export const toPickerValue = (mode: Mode, date: Date) =>
  lightFormat(date, PATTERNS[mode]);

/** A day is given at noon, which no change of offset moves to another day. */
export const toPickerDate = (mode: Mode, value: string) =>
  parseISO(
    mode === 'date'
      ? `${value}T12:00`
      : `${toPickerValue('date', new Date())}T${value}`,
  );

import {useState} from 'react';
import type {Day} from '../../data/vocabulary';
import {isDay} from '../../domain/calendar/days';
import {useToday, useWording} from '../../hooks/useStore';
import type {FieldProps} from './Field';
import {PickerField} from './PickerField';
import {usePicker} from './usePicker';

interface Props extends FieldProps {
  value: Day | null;
  /** Where the picker opens while there is no value. Today by default. */
  startAt?: Day;
  onChange(day: Day): void;
}

export function DateField({value, startAt, onChange, error, ...field}: Props) {
  const {t, fullDay} = useWording();
  const today = useToday();
  const [refused, setRefused] = useState(false);
  const picker = usePicker(field.label, {
    mode: 'date',
    value: value ?? startAt ?? today,
    onChange: day => {
      setRefused(!isDay(day));
      if (isDay(day)) {
        onChange(day);
      }
    },
  });
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value && fullDay(value)}
        placeholder={t('common.chooseDate')}
        error={refused ? 'dateOutOfRange' : error}
        onPress={picker.open}
      />
      {picker.sheet}
    </>
  );
}

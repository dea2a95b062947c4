import type {StoredValues} from '../../services/repository/Repository';
import type {HomeRecord} from '../household';
import type {Restorable} from './backup';
import {parseJson, readVersioned, type Reading} from './readVersioned';
import {RECORD_PARTS, recordFields} from './schema';

// Batch 2 keeps the unreadable `profile` under `setAside.2.profile`, byte for
// byte, and notes when under `setAside.2`. Recovery blanks that note.
const PREFIX = 'setAside.';
const BATCH_KEY = /^setAside\.\d+$/;

export interface SetAside {
  key: string;
  savedAt: string;
}

const batchesIn = (values: StoredValues): SetAside[] =>
  Object.entries(values)
    .filter(([key]) => BATCH_KEY.test(key))
    .map(([key, savedAt]) => ({key, savedAt}));

export const listSetAside = (values: StoredValues) =>
  batchesIn(values).filter(({savedAt}) => !Number.isNaN(Date.parse(savedAt)));

export const markRecovered = ({key}: SetAside): StoredValues => ({[key]: ''});

/** Copies of the live values, to be written along with what replaces them. */
export function setAside(values: StoredValues, now: number): StoredValues {
  const batch = PREFIX + (batchesIn(values).length + 1);
  const copies = Object.entries(values)
    .filter(([key]) => !key.startsWith(PREFIX))
    .map(([key, value]) => [`${batch}.${key}`, value]);
  return copies.length > 0
    ? Object.fromEntries([[batch, new Date(now).toISOString()], ...copies])
    : {};
}

/** Reads each collection that can be read. The rest stay as in `current`. */
export function readSetAside(
  values: StoredValues,
  {key, savedAt}: SetAside,
  current: HomeRecord,
): Reading<Restorable> {
  const format = parseJson(values[`${key}.format`]);
  const record = {...current};
  const lost: Restorable['lost'] = [];
  for (const name of RECORD_PARTS) {
    const part = readVersioned<Partial<HomeRecord>>(
      format,
      {[name]: parseJson(values[`${key}.${name}`])},
      {[name]: recordFields[name]},
    );
    if ('value' in part) {
      Object.assign(record, part.value);
    } else if (lost.push(name) === RECORD_PARTS.length) {
      return part;
    }
  }
  return {value: {record, savedAt, lost}};
}

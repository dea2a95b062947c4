import type {StoredValues} from '../../services/repository/Repository';
import type {HomeRecord} from '../household';
import type {Restorable} from './backup';
import {
  parseJson,
  readVersioned,
  type ReadFailure,
  type Reading,
} from './readVersioned';
import {FORMAT, RECORD_PARTS, recordFields} from './schema';
import {soundMembers} from './storable';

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

/** Reads all that can be read. What cannot stays as in `current`. */
export function readSetAside(
  values: StoredValues,
  {key, savedAt}: SetAside,
  current: HomeRecord,
): Reading<Restorable> {
  // With the number itself unreadable, the checks below still stand guard.
  const format = parseJson(values[`${key}.format`]) ?? FORMAT;
  const found: Partial<HomeRecord> = {};
  const lost: Restorable['lost'] = [];
  let failure: ReadFailure | undefined;
  for (const name of RECORD_PARTS) {
    const stored = parseJson(values[`${key}.${name}`]);
    const part = readVersioned<Partial<HomeRecord>>(
      format,
      {[name]: stored},
      {[name]: recordFields[name]},
    );
    if ('value' in part) {
      Object.assign(found, part.value);
      continue;
    }
    failure = part;
    lost.push(name);
    const members = format === FORMAT ? soundMembers(name, stored) : {};
    if (Object.keys(members).length > 0) {
      Object.assign(found, {[name]: {...current[name], ...members}});
    }
  }
  return failure && Object.keys(found).length === 0
    ? failure
    : {value: {record: {...current, ...found}, savedAt, lost}};
}

import {object} from 'yup';
import {countCustom, type HomeRecord} from '../household';
import {LIMITS} from '../validation/fields';
import {parseJson, readVersioned, type Reading} from './readVersioned';
import {FORMAT, RECORD_PARTS, recordFields, timestamp} from './schema';

const APP = 'sumizumi';
const OPENING = `{"app":"${APP}"`;

export const MAX_BACKUP_BYTES = LIMITS.backupMegabytes * 1024 * 1024;

/** A record that has been checked, and waits for the user's go-ahead. */
export interface Restorable {
  record: HomeRecord;
  savedAt: string;
  /** The parts of set-aside data that could not be read. */
  lost: (keyof HomeRecord)[];
}

export function writeBackup(record: HomeRecord, now: number) {
  const backup = {
    app: APP,
    format: FORMAT,
    savedAt: new Date(now).toISOString(),
    record: Object.fromEntries(RECORD_PARTS.map(name => [name, record[name]])),
  };
  // ASCII survives any mail client or editor, whatever encoding it assumes.
  return JSON.stringify(backup, null, 2).replace(
    /[\u007f-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function readBackup(text: string): Reading<Restorable> {
  // Trimming also drops a BOM.
  const json = text.trim();
  const parsed = parseJson(json);
  if (parsed === undefined) {
    const bare = json.replace(/\s/g, '');
    const wasOurs = bare.includes(OPENING) || OPENING.startsWith(bare);
    return {problem: wasOurs ? 'truncated' : 'foreign'};
  }
  const {app, format} = Object(parsed);
  if (app !== APP) {
    return {problem: 'foreign'};
  }
  const reading = readVersioned<Omit<Restorable, 'lost'>>(format, parsed, {
    savedAt: timestamp,
    record: object(recordFields).noUnknown().required(),
  });
  if ('problem' in reading) {
    return reading;
  }
  const {record, savedAt} = reading.value;
  return countCustom(record) > LIMITS.customDeadlines
    ? {problem: 'tooMany'}
    : {value: {record, savedAt, lost: []}};
}

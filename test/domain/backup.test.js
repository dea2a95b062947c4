import fc from 'fast-check';
import {describePlan} from '../../dev/plan/describePlan';
import {bannerFor} from '../../src/domain/banners';
import {calendarFile} from '../../src/domain/exports/calendar';
import {certificatesCsv, proceduresCsv} from '../../src/domain/exports/csv';
import {buildGiftPath} from '../../src/domain/giftPath';
import {readBackup, writeBackup} from '../../src/domain/storage/backup';
import {
  decodeHousehold,
  encodeHousehold,
} from '../../src/domain/storage/encode';
import {buildTimeline} from '../../src/domain/timeline';
import {buildWidgetSnapshot} from '../../src/domain/widgetSnapshot';
import {wordings} from '../../src/i18n/wording';
import {between} from '../support/arbitraries';
import {fixture} from '../support/fixtures';
import {
  at,
  custom,
  customs,
  factsFor,
  household,
  NOW,
  pendingOf,
  proceduresOf,
  TODAY,
  withEntries,
} from '../support/households';

const {record} = JSON.parse(fixture('backup-format-1.json'));
const BACKUP = writeBackup(record, at(NOW));

function edited(path, value) {
  const backup = JSON.parse(BACKUP);
  path.slice(0, -1).reduce((parent, key) => parent[key], backup)[path.at(-1)] =
    value;
  return JSON.stringify(backup);
}

test.each([
  ['as written', BACKUP],
  ['with a BOM', `\ufeff${BACKUP}`],
  ['with CRLF', `${BACKUP}\n`.replaceAll('\n', '\r\n')],
  ['with its Japanese unescaped', JSON.stringify(JSON.parse(BACKUP))],
])('a backup %s gives back the record', (_, text) => {
  expect(readBackup(text)).toEqual({
    value: {record, savedAt: '2027-01-06T23:00:00.000Z', lost: []},
  });
});

test.each([
  ['an empty file', 'truncated', ''],
  ['half a backup', 'truncated', BACKUP.slice(0, BACKUP.length / 2)],
  ['a backup short of its last character', 'truncated', BACKUP.slice(0, -1)],
  ['a CSV file', 'foreign', 'type,stored,location\r\n'],
  ['another app’s JSON', 'foreign', edited(['app'], 'other')],
  ['null', 'foreign', 'null'],
  ['a later format', 'newer', '{"app": "sumizumi", "format": 999}'],
  ['a backup with no format', 'damaged', edited(['format'], undefined)],
])('%s is refused as %s', (_, problem, text) => {
  expect(readBackup(text).problem).toBe(problem);
});

test.each([
  ['profile.handoverDate', '2027-02-29'],
  ['profile.prefectureCode', '48'],
  ['profile.giftYear', '2026'],
  ['profile.notifyTime', '24:00'],
  ['procedures.address.status', 'done'],
  ['procedures.address.note', 'あ'.repeat(501)],
  ['certificates.contract.stored', 'true'],
  ['reminderPrefs', undefined],
])('a damaged %s is named', (path, value) => {
  const field = `record.${path}`;
  expect(readBackup(edited(field.split('.'), value))).toEqual({
    problem: 'damaged',
    field,
  });
});

describe('the limits', () => {
  const longest = {
    ...custom(TODAY, {title: '𠮷'.repeat(60)}),
    note: '𠮷'.repeat(500),
  };
  const backupOf = (count, entry) =>
    writeBackup(withEntries(customs(count, () => entry)), at(NOW));

  test('the longest 500 deadlines fit in 5 MB, and restore', () => {
    const text = backupOf(500, longest);
    expect(Buffer.byteLength(text)).toBeLessThan(5_000_000);
    expect(readBackup(text).problem).toBeUndefined();
  });

  test('501 deadlines are refused', () => {
    expect(readBackup(backupOf(501, custom(TODAY)))).toEqual({
      problem: 'tooMany',
    });
  });
});

describe('a mutated backup is refused with a cause, or works throughout', () => {
  function check(text) {
    const {value, problem} = readBackup(text);
    if (!value) {
      expect(['foreign', 'truncated', 'newer', 'damaged']).toContain(problem);
      return;
    }
    const home = household({}, value.record);
    const procedures = proceduresOf(home);
    const pending = pendingOf(home);
    const results = [
      describePlan(home, at(NOW)),
      buildTimeline(home.profile, procedures).length,
      buildGiftPath(home, procedures, factsFor(home), TODAY)?.progress,
      bannerFor(home, procedures, TODAY, {reminders: 'working'}),
      buildWidgetSnapshot(pending[0], TODAY, wordings.ja),
      proceduresCsv(procedures, wordings.ja),
      certificatesCsv(home.certificates, wordings.ja),
      calendarFile(pending, at(NOW), wordings.ja),
    ];
    expect(JSON.stringify(results)).not.toMatch(/NaN|undefined|\[object/);
    expect(decodeHousehold(encodeHousehold(home))).toEqual({value: home});
  }

  const pathsIn = node =>
    Object.entries(typeof node === 'object' ? (node ?? {}) : {}).flatMap(
      ([key, child]) => [[key], ...pathsIn(child).map(path => [key, ...path])],
    );
  const fuzz = arbitrary =>
    fc.assert(fc.property(arbitrary, check), {numRuns: 200});
  const replacing = (pattern, replacements) =>
    fc
      .tuple(
        fc.constantFrom(...BACKUP.matchAll(pattern)),
        fc.constantFrom(...replacements),
      )
      .map(
        ([{0: found, index}, text]) =>
          BACKUP.slice(0, index) + text + BACKUP.slice(index + found.length),
      );

  test('with another value', () => {
    const odd = fc.constantFrom(
      undefined,
      null,
      true,
      false,
      '',
      0,
      -1,
      2099,
      [],
      {},
      [null],
      'constructor',
    );
    fuzz(
      fc
        .tuple(
          fc.constantFrom(...pathsIn(JSON.parse(BACKUP))),
          fc.oneof(odd, fc.jsonValue()),
        )
        .map(([path, value]) => edited(path, value)),
    );
  });

  test('with another date', () => {
    fuzz(
      replacing(/\d{4}-\d\d-\d\d/g, [
        '2000-01-01',
        '2099-12-31',
        '2028-02-29',
        '2027-02-29',
        '0000-01-01',
        '9999-12-31',
      ]),
    );
  });

  test('with another key', () => {
    fuzz(
      replacing(/[\w-]+(?=": [[{])/g, [
        '__proto__',
        'constructor',
        'toString',
        'custom-',
        'address',
        'a.b',
        '',
      ]),
    );
  });

  test('with another character', () => {
    fuzz(
      fc
        .tuple(
          between(0, BACKUP.length - 1),
          fc.constantFrom('', ...'09a"{]\\あ'),
        )
        .map(
          ([index, text]) =>
            BACKUP.slice(0, index) + text + BACKUP.slice(index + 1),
        ),
    );
  });
});

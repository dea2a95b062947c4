import {parse} from 'csv-parse/sync';
import fc from 'fast-check';
import {calendarFile} from '../../src/domain/exports/calendar';
import {certificatesCsv, proceduresCsv} from '../../src/domain/exports/csv';
import {wordings} from '../../src/i18n/wording';
import {
  at,
  custom,
  dated,
  entry,
  household,
  NOW,
  pendingOf,
  proceduresOf,
  SUBMITTED,
  withEntries,
  withOnly,
} from '../support/households';

const NOTE = '青いファイル, "2段目"\n右の棚';
const awkwardText = fc
  .string({
    unit: fc.constantFrom(...'n青𠮷🏠 ,;:"\'\\\n'),
    maxLength: 200,
    size: 'max',
  })
  .map(text => `棚${text}。`);
const forAwkwardText = check =>
  fc.assert(fc.property(awkwardText, check), {examples: [[NOTE]]});

describe('CSV', () => {
  const rowsOf = text => parse(text, {bom: true, columns: true});
  const csvOf = (home, language = 'en') =>
    proceduresCsv(proceduresOf(home, language), wordings[language]);
  const contractRow = location =>
    rowsOf(
      certificatesCsv({contract: {stored: true, location}}, wordings.en),
    ).find(({type}) => type === 'Contract');

  test('procedures start with a BOM and the field names', () => {
    expect(csvOf(household(), 'ja')).toMatch(
      /^\ufefftitle,category,effectiveDueDate,status,submittedAt,note\r\n/,
    );
  });

  test('every procedure has a row, dated or not', () => {
    expect(rowsOf(csvOf(household()))).toHaveLength(17);
  });

  test.each([
    ['en', 'Change of address', 'Submitted'],
    ['ja', expect.stringContaining('住所'), '提出済み'],
  ])(
    'in %s, a submitted item has its status and ISO dates',
    (language, title, status) => {
      expect(
        rowsOf(csvOf(withEntries({address: SUBMITTED}), language))[0],
      ).toMatchObject({
        title,
        status,
        effectiveDueDate: '2027-01-12',
        submittedAt: '2027-01-05',
      });
    },
  );

  test('certificates have a BOM, the field names and all seven types', () => {
    const text = certificatesCsv({}, wordings.ja);
    expect(text).toMatch(/^\ufefftype,stored,location\r\n/);
    expect(rowsOf(text)).toHaveLength(7);
  });

  test('a stored certificate has its location', () => {
    expect(contractRow('Blue folder')).toEqual({
      type: 'Contract',
      stored: 'Yes',
      location: 'Blue folder',
    });
  });

  test('notes come back whole through another parser', () => {
    forAwkwardText(note => {
      expect(rowsOf(csvOf(withEntries({address: entry({note})})))[0].note).toBe(
        note,
      );
    });
  });

  test.each(['=1+1', '-印鑑', '+81', '@SUM(A1)', '＝1+1', '=1+1\n2行目'])(
    '%j stays text in a spreadsheet',
    text => {
      const home = withEntries({
        'custom-1': {...custom('2027-01-01', {title: text}), note: text},
      });
      expect(rowsOf(csvOf(home))[0]).toMatchObject({
        title: `'${text}`,
        note: `'${text}`,
      });
      expect(contractRow(text).location).toBe(`'${text}`);
    },
  );
});

describe('the calendar file', () => {
  const fileOf = (home, language = 'en') =>
    calendarFile(pendingOf(home, language), at(NOW), wordings[language]);

  // Reads by RFC 5545 itself, not with the library that wrote the file. The trip
  // through bytes would break a character that was folded in half.
  const eventsOf = (...args) =>
    Buffer.from(fileOf(...args))
      .toString()
      .replace(/\r\n /g, '')
      .split('BEGIN:VEVENT')
      .slice(1)
      .map(event =>
        Object.fromEntries(
          [...event.matchAll(/^([^:\r\n]+):(.*)$/gm)].map(([, name, value]) => [
            name,
            value.replace(/\\(.)/g, (_, sign) => (sign === 'n' ? '\n' : sign)),
          ]),
        ),
      );

  test('has an all-day event on the effective date of each open dated item', () => {
    expect(eventsOf(withEntries({acquisitionTax: SUBMITTED}))).toMatchObject([
      {
        SUMMARY: 'Change of address',
        'DTSTART;VALUE=DATE': '20270112',
        'DTEND;VALUE=DATE': '20270113',
        DTSTAMP: '20270106T230000Z',
      },
      {SUMMARY: 'First-year tax return', 'DTSTART;VALUE=DATE': '20270315'},
    ]);
  });

  test('has no alarms', () => {
    expect(fileOf(household())).not.toContain('VALARM');
  });

  test('keeps each event’s own id through a new date and language', () => {
    const before = eventsOf(household()).map(({UID}) => UID);
    const after = eventsOf(
      withEntries({address: dated('2027-01-20')}),
      'ja',
    ).map(({UID}) => UID);
    expect(new Set(before).size).toBe(3);
    expect(after).toEqual(before);
  });

  test('gives notes back whole', () => {
    forAwkwardText(note => {
      expect(
        eventsOf(withOnly({'custom-1': {...custom('2027-06-01'), note}})),
      ).toMatchObject([{DESCRIPTION: note}]);
    });
  });
});

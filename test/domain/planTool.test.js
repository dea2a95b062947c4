import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {describePlan} from '../../dev/plan/describePlan';
import {readCase} from '../../dev/plan/readCase';
import {SAMPLE_NAMES} from '../../dev/samples';

const CASE = {
  now: '2027-01-07T08:00',
  profile: {
    houseType: 'newCustom',
    prefectureCode: '23',
    handoverDate: '2026-11-30',
    occupancyDate: '2026-12-26',
    longTermExcellent: true,
  },
};
const withProfile = fields => ({profile: {...CASE.profile, ...fields}});

function planOf(changes) {
  const {household, now} = readCase({...CASE, ...changes});
  return describePlan(household, now);
}

test('a case with only the required answers gets a whole plan', () => {
  expect(planOf()).toEqual({
    procedures: expect.arrayContaining([
      {
        id: 'address',
        templateKey: 'address',
        title: 'Change of address',
        category: 'address',
        dueDate: '2027-01-09',
        effectiveDueDate: '2027-01-12',
        shifted: true,
        userOverrideDate: null,
        status: 'open',
        submittedAt: null,
        note: '',
        reminderOffsets: [7, 1, 0],
        year: 2,
      },
    ]),
    groups: {
      overdue: ['registration'],
      thisMonth: ['address', 'acquisitionTax'],
      within3Months: ['longTermDeclaration', 'firstReturn'],
      thisFiscalYear: [],
    },
    deduction: {years: 13, loanLimitManYen: 4500},
    milestones: {
      firstReturn: 2027,
      yearEndStart: 2027,
      propertyTaxIncrease: 2032,
      deductionEnd: 2038,
    },
    reminders: expect.arrayContaining([
      {day: '2027-01-22', text: '1 deadline: Acquisition tax (7 days)'},
    ]),
  });
});

test('custom deadlines, overrides and submissions reach the reminders', () => {
  const {reminders} = planOf({
    custom: [{title: 'Custom item', date: '2027-01-13', reminderOffsets: [0]}],
    overrides: {acquisitionTax: '2027-01-20'},
    submitted: ['address'],
  });
  expect(reminders[0]).toEqual({
    day: '2027-01-13',
    text: '2 deadlines: Acquisition tax (7 days), Custom item (today)',
  });
});

test('a cash purchase has a null deduction', () => {
  expect(planOf(withProfile({loanClaim: 'noLoan'})).deduction).toBeNull();
});

test.each([
  [{now: '2027-01-07T24:00'}, /"2027-01-07T24:00" is not a time: now must be/],
  [{overides: {}}, /overides/],
  [{overrides: {address: '2027-02-30'}}, /dateOutOfRange/],
  [{custom: [{title: ' ', date: '2027-02-01'}]}, /titleRequired/],
  [withProfile({houseType: 'castle'}), /houseType/],
  [withProfile({occupancyDate: '2028-01-08'}), /occupancyTooLate/],
])('bad case %# is refused', (changes, cause) => {
  expect(() => planOf(changes)).toThrow(cause);
});

describe('the command', () => {
  const folder = mkdtempSync(join(tmpdir(), 'sumizumi-plan-'));
  afterAll(() => rmSync(folder, {recursive: true}));

  const run = (...args) =>
    spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/plan/main.ts', ...args],
      {cwd: join(__dirname, '../..'), encoding: 'utf8'},
    );

  function runOn(cases) {
    const file = join(folder, 'cases.json');
    writeFileSync(file, JSON.stringify(cases));
    return run(file);
  }

  test('prints the samples’ plans by default', () => {
    expect(JSON.parse(run().stdout)).toHaveLength(SAMPLE_NAMES.length);
  });

  test('prints a plan for each case in a file', () => {
    expect(JSON.parse(runOn([CASE]).stdout)).toEqual([planOf()]);
  });

  test('names the case and the field at fault, and prints no plan', () => {
    expect(
      runOn([CASE, {...CASE, ...withProfile({handoverDate: 'soon'})}]),
    ).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('case 2: profile.handoverDate: Choose'),
    });
  });
});

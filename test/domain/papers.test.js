import {papersOf} from '../../src/domain/progress';
import {factsFor, household, procedureOf} from '../support/households';

const linesFor = (home, id, key) =>
  papersOf(procedureOf(home, id), factsFor(home)).filter(
    paper => paper.key === key,
  );

test.each([
  ['yearEnd-2027', 'balanceCertificate', 0, {lenderReporting: 'yes'}],
  ['yearEnd-2027', 'balanceCertificate', 1, {lenderReporting: 'no'}],
  ['yearEnd-2027', 'balanceCertificate', 1, {lenderReporting: 'unknown'}],
  ['firstReturn', 'balanceCertificate', 0, {lenderReporting: 'yes'}],
  ['firstReturn', 'giftProof', 0, {giftYear: null}],
  ['firstReturn', 'giftProof', 1, {giftYear: 2026}],
  [
    'giftDeclaration-2026',
    'moveInPledge',
    0,
    {giftYear: 2026, occupancyDate: '2027-03-15'},
  ],
  [
    'giftDeclaration-2026',
    'moveInPledge',
    1,
    {giftYear: 2026, occupancyDate: '2027-03-16'},
  ],
])('%s lists %s %i times for %j', (id, key, count, profile) => {
  expect(linesFor(household(profile), id, key)).toHaveLength(count);
});

test.each([
  ['grantNotice', 0, []],
  ['grantNotice', 1, ['relocationSupport']],
  ['subsidyStatement', 0, ['relocationSupport']],
  ['subsidyStatement', 1, ['miraiEco2026New']],
])(
  'the first return lists %s %i times with the programmes %j',
  (key, count, programmes) => {
    expect(
      linesFor(household({}, {programmes}), 'firstReturn', key),
    ).toHaveLength(count);
  },
);

import {buildGiftPath} from '../../src/domain/giftPath';
import {papersOf} from '../../src/domain/progress';
import {
  factsFor,
  household,
  movedIn,
  procedureOf,
  proceduresOf,
  SUBMITTED,
  TODAY,
} from '../support/households';

const DECLARATION = 'giftDeclaration-2026';
const STILL_BUILDING = {
  houseType: 'newCustom',
  handoverDate: '2027-05-20',
  occupancyDate: '2027-06-01',
};

function pathOf(profile, today = TODAY, collections = {}) {
  const home = household({giftYear: 2026, ...profile}, collections);
  return buildGiftPath(home, proceduresOf(home), factsFor(home), today);
}
const statesOf = (...args) =>
  Object.fromEntries(
    pathOf(...args).steps.map(({name, state}) => [name, state]),
  );

test('there is no path without a gift', () => {
  expect(pathOf({giftYear: null})).toBeNull();
});

test('after a move in December the first two steps are done', () => {
  expect(statesOf({})).toEqual({
    acquire: 'done',
    moveIn: 'done',
    papers: 'onCourse',
    declare: 'onCourse',
  });
  expect(pathOf({})).toMatchObject({
    progress: {done: 2, total: 4},
    current: {name: 'papers'},
  });
});

describe('acquiring the home', () => {
  test.each([
    ['newBuilt', '2027-01-07', 'done'],
    ['newBuilt', '2027-01-08', 'onCourse'],
    ['newBuilt', '2027-03-15', 'onCourse'],
    ['newBuilt', '2027-03-16', 'atRisk'],
    ['used', '2027-03-16', 'atRisk'],
    ['newCustom', '2027-03-16', 'onCourse'],
  ])('a %s home handed over on %s is %s', (houseType, day, state) => {
    expect(statesOf({houseType, ...movedIn(day)}).acquire).toBe(state);
  });

  test.each([
    ['2027-03-15', 'onCourse'],
    ['2027-03-16', 'atRisk'],
  ])('ridge-raising that is still open on %s is %s', (today, state) => {
    expect(statesOf(STILL_BUILDING, today).acquire).toBe(state);
  });

  test('closing the ridge-raising item completes the step', () => {
    const procedures = {'giftRidgeRaising-2026': SUBMITTED};
    expect(statesOf(STILL_BUILDING, TODAY, {procedures}).acquire).toBe('done');
  });
});

describe('moving in', () => {
  test('on December 31 is on course', () => {
    const {steps} = pathOf({occupancyDate: '2027-12-31'});
    expect(steps[1]).toMatchObject({state: 'onCourse', by: '2027-12-31'});
    expect(steps).toHaveLength(4);
  });

  test('on January 1 is at risk, and adds the amended return', () => {
    const {steps} = pathOf({occupancyDate: '2028-01-01'});
    expect(steps[1].state).toBe('atRisk');
    expect(steps[4]).toMatchObject({name: 'amend', by: '2028-02-29'});
  });

  test.each([
    ['2027-05-31', false],
    ['2027-06-01', true],
  ])('planned for June 1 is asked about on %s: %s', (today, asks) => {
    expect(pathOf(STILL_BUILDING, today).asksMovedIn).toBe(asks);
  });

  test('is done, and no longer asked about, once its item is closed', () => {
    const path = pathOf(STILL_BUILDING, '2027-06-02', {
      procedures: {'giftMoveIn-2026': SUBMITTED},
    });
    expect(path.asksMovedIn).toBe(false);
    expect(path.steps[1].state).toBe('done');
  });
});

describe('the declaration', () => {
  const home = household({giftYear: 2026});
  const keys = papersOf(procedureOf(home, DECLARATION), factsFor(home)).map(
    ({key}) => key,
  );

  test.each([
    ['every paper', 'done', keys],
    [
      'all but one, and one that does not apply',
      'onCourse',
      [...keys.slice(1), 'ridgeCertificate'],
    ],
  ])('with ticks on %s has its papers %s', (_, state, ticks) => {
    expect(
      statesOf({}, TODAY, {bringItems: {[DECLARATION]: ticks}}).papers,
    ).toBe(state);
  });

  test.each([
    ['2027-03-15', 'onCourse'],
    ['2027-03-16', 'atRisk'],
  ])('unfiled on %s is %s', (today, state) => {
    expect(statesOf({}, today).declare).toBe(state);
  });

  test('once filed leaves no step', () => {
    const path = pathOf({}, TODAY, {procedures: {[DECLARATION]: SUBMITTED}});
    expect(path.progress).toEqual({done: 4, total: 4});
    expect(path.current).toBeUndefined();
  });
});

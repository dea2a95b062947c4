import fc from 'fast-check';
import {groupPending} from '../../src/domain/procedures/groups';
import {buildTimeline} from '../../src/domain/timeline';
import {anyDay, anyHousehold} from '../support/arbitraries';
import {addDays, firstOpenDayFrom} from '../support/calendar';
import {idsOf, pendingOf, proceduresOf} from '../support/households';

const FILING_CATEGORIES = [
  'address',
  'registration',
  'acquisitionTax',
  'loanDeduction',
  'gift',
  'propertyTax',
];
const NEVER_MOVES = /^gift(RidgeRaising|MoveIn|AmendedReturn)/;

const forAnyHousehold = check =>
  fc.assert(fc.property(anyHousehold, anyDay, check), {numRuns: 200});
const guidelineDated = home =>
  proceduresOf(home).filter(
    ({dueDate, userOverrideDate}) => dueDate && !userOverrideDate,
  );
const groupedIds = (home, today) =>
  idsOf(Object.values(groupPending(pendingOf(home), today)).flat());

test('an effective date is never before its due date', () => {
  forAnyHousehold(home => {
    expect(
      guidelineDated(home).filter(item => item.effectiveDueDate < item.dueDate),
    ).toEqual([]);
  });
});

test('a filing deadline falls on the first open day, and nothing else moves', () => {
  forAnyHousehold(home => {
    for (const {
      id,
      category,
      dueDate,
      effectiveDueDate,
      shifted,
    } of guidelineDated(home)) {
      const moves =
        FILING_CATEGORIES.includes(category) && !NEVER_MOVES.test(id);
      const day = moves ? firstOpenDayFrom(dueDate) : dueDate;
      expect([id, effectiveDueDate, shifted]).toEqual([
        id,
        day,
        day !== dueDate,
      ]);
    }
  });
});

test('an override is never shifted', () => {
  forAnyHousehold(home => {
    const overridden = proceduresOf(home).filter(item => item.userOverrideDate);
    expect(
      overridden.filter(
        item => item.shifted || item.effectiveDueDate !== item.userOverrideDate,
      ),
    ).toEqual([]);
  });
});

test('an open dated item is in at most one group', () => {
  forAnyHousehold((home, today) => {
    const ids = groupedIds(home, today);
    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('every open item due within 90 days is in a group', () => {
  forAnyHousehold((home, today) => {
    const near = proceduresOf(home).filter(
      ({status, effectiveDueDate: day}) =>
        status === 'open' && day && day <= addDays(today, 90),
    );
    expect(groupedIds(home, today)).toEqual(
      expect.arrayContaining(idsOf(near)),
    );
  });
});

test('every item is on the timeline once', () => {
  forAnyHousehold(home => {
    const procedures = proceduresOf(home);
    const listed = buildTimeline(home.profile, procedures).flatMap(year =>
      idsOf(year.procedures),
    );
    expect(listed.sort()).toEqual([...new Set(idsOf(procedures))].sort());
  });
});

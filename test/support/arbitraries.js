import fc from 'fast-check';
import {rules} from '../../src/data/rules';
import {
  CATEGORIES,
  ENERGY_CATEGORIES,
  HOUSE_TYPES,
  LOAN_CLAIMS,
} from '../../src/data/vocabulary';
import {addDays} from './calendar';
import {custom, customs, entry, withEntries} from './households';

export const between = (min, max) => fc.noBias(fc.integer({min, max}));
export const dayFrom = (first, span) =>
  between(0, span).map(count => addDays(first, count));

export const anyDay = dayFrom('2022-01-01', 3650);
export const anyCategory = fc.constantFrom(...CATEGORIES);
export const anyOffsets = fc.subarray([30, 7, 1, 0]);
export const anyPrefecture = fc.constantFrom(
  ...rules.prefectures.map(({code}) => code),
);

export const profileHandedOver = handoverDay =>
  handoverDay.chain(handoverDate =>
    fc.record({
      handoverDate: fc.constant(handoverDate),
      occupancyDate: dayFrom(addDays(handoverDate, -30), 300),
      houseType: fc.constantFrom(...HOUSE_TYPES),
      prefectureCode: anyPrefecture,
      energyCategory: fc.constantFrom(...ENERGY_CATEGORIES),
      loanClaim: fc.constantFrom(...LOAN_CLAIMS),
      giftYear: fc.option(
        between(0, 2).map(years => Number(handoverDate.slice(0, 4)) - years),
      ),
    }),
  );

const anyEntry = fc
  .record({
    status: fc.constantFrom('open', 'open', 'submitted', 'notNeeded'),
    userOverrideDate: fc.option(anyDay, {freq: 2}),
  })
  .map(entry);

const anyCustom = fc
  .tuple(anyDay, anyCategory, anyOffsets)
  .map(([day, category, reminderOffsets]) =>
    custom(day, {category, reminderOffsets}),
  );

export const anyHousehold = fc
  .tuple(
    profileHandedOver(anyDay),
    fc.record({
      address: anyEntry,
      acquisitionTax: anyEntry,
      firstReturn: anyEntry,
      insurance: anyEntry,
    }),
    fc.array(anyCustom),
  )
  .map(([profile, entries, own]) =>
    withEntries({...entries, ...customs(own.length, n => own[n - 1])}, profile),
  );

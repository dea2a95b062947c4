// The reminder rules written out a second time, without the app's domain code.
// It covers homes first occupied from 2026 to 2028, and no subsidy programmes.
import {rules} from '../../src/data/rules';
import {en} from '../../src/i18n/en';
import {addDays, firstOpenDayFrom as shift} from './calendar';

const yearOf = day => Number(day.slice(0, 4));
const range = (first, last) =>
  first > last ? [] : [first, ...range(first + 1, last)];
const firstYearOf = profile =>
  Math.max(yearOf(profile.handoverDate), yearOf(profile.occupancyDate));
const repaidOn = profile =>
  profile.loanClaim !== 'noLoan' &&
  profile.under10Years &&
  profile.earlyRepaymentDate;

/** Starts on the next day, and ends on the eve of that date a month on. */
function monthAfter(day) {
  const [year, month, date] = addDays(day, 1).split('-').map(Number);
  const end = Math.min(
    Date.UTC(year, month, date - 1),
    Date.UTC(year, month + 1, 0),
  );
  return new Date(end).toISOString().slice(0, 10);
}

function deductionYears({houseType, energyCategory}, firstYear) {
  if (houseType === 'used') {
    return energyCategory === 'other' ? 10 : 13;
  }
  const excluded = firstYear >= 2028 ? ['other', 'energySaving'] : ['other'];
  return excluded.includes(energyCategory) ? 0 : 13;
}

const item = (id, due, offsets, rest) => ({id, due, offsets, ...rest});

function houseItems({
  handoverDate,
  occupancyDate,
  houseType,
  energyCategory,
  prefectureCode,
}) {
  const {days} = rules.prefectures.find(({code}) => code === prefectureCode);
  const firstTaxed = yearOf(addDays(handoverDate, -1)) + 1;
  return [
    item('address', shift(addDays(occupancyDate, 14)), [7, 1, 0]),
    houseType === 'newCustom' &&
      item('registration', shift(monthAfter(handoverDate)), [7, 1, 0]),
    item(
      'acquisitionTax',
      days && shift(addDays(handoverDate, days)),
      [30, 7, 0],
    ),
    houseType !== 'used' &&
      energyCategory === 'longTermExcellent' &&
      item('longTermDeclaration', shift(`${firstTaxed}-01-31`), [30, 7, 0]),
  ];
}

function loanItems(profile) {
  const first = firstYearOf(profile);
  const repaid = repaidOn(profile);
  const years = range(
    first + 1,
    first + deductionYears(profile, first) - 1,
  ).filter(year => !repaid || year < yearOf(repaid));
  return [
    item('firstReturn', shift(`${first + 1}-03-15`), [7, 1, 0], {
      opens: `${first + 1}-02-16`,
      refundBy: `${first + 5}-12-31`,
    }),
    ...years.map(year =>
      profile.loanClaim === 'employer'
        ? item(`yearEnd-${year}`, null, [7])
        : item(`annualReturn-${year}`, shift(`${year + 1}-03-15`), [7, 0], {
            opens: `${year + 1}-02-16`,
          }),
    ),
  ];
}

function giftItems({giftYear, houseType, handoverDate, occupancyDate}) {
  const march = `${giftYear + 1}-03-15`;
  const december = `${giftYear + 1}-12-31`;
  const condition = (key, day) => item(`${key}-${giftYear}`, day, [30, 7, 0]);
  return [
    item(`giftDeclaration-${giftYear}`, shift(march), [30, 7, 1, 0], {
      opens: `${giftYear + 1}-02-01`,
    }),
    houseType === 'newCustom' &&
      handoverDate > march &&
      condition('giftRidgeRaising', march),
    occupancyDate > march && condition('giftMoveIn', december),
    occupancyDate > december &&
      condition('giftAmendedReturn', addDays(`${giftYear + 2}-03-01`, -1)),
  ];
}

export function expectedItems({profile, procedures}) {
  const generated = [
    ...houseItems(profile),
    ...(profile.loanClaim === 'noLoan' ? [] : loanItems(profile)),
    ...(profile.giftYear ? giftItems(profile) : []),
    item('insurance', null, [30, 7, 0]),
    item('subsidy', null, [30, 7, 1, 0]),
  ]
    .filter(Boolean)
    .map(found => ({
      ...found,
      title: rules.templates[found.id.split('-')[0]].shortTitle.en,
    }));
  const own = Object.entries(procedures)
    .filter(([, {custom}]) => custom)
    .map(
      ([
        id,
        {
          custom: {title, category, dueDate, reminderOffsets},
        },
      ]) => {
        const stays = ['yearEnd', 'insurance', 'subsidy', 'custom'].includes(
          category,
        );
        return item(id, stays ? dueDate : shift(dueDate), reminderOffsets, {
          title,
        });
      },
    );
  return [...generated, ...own];
}

const countdown = (title, day, offsets) =>
  offsets.map(left => [
    addDays(day, -left),
    `${title} (${['today', '1 day'][left] ?? `${left} days`})`,
  ]);

function mentionsOf({title, due, offsets, opens, refundBy}, stored) {
  const day = stored?.userOverrideDate ?? due;
  if (!day || (stored?.status ?? 'open') !== 'open') {
    return [];
  }
  const mentions = countdown(title, day, offsets);
  if (opens < day && !mentions.some(([on]) => on === opens)) {
    mentions.push([opens, `${title} (filing opens today)`]);
  }
  return refundBy
    ? [...mentions, ...countdown(en.reminder.refundLimit, refundBy, [30, 7, 0])]
    : mentions;
}

function sentence(names) {
  const lead = names.length === 1 ? '1 deadline' : `${names.length} deadlines`;
  const more = names.length > 5 ? ` and ${names.length - 5} more` : '';
  return `${lead}: ${names.slice(0, 5).join(', ')}${more}`;
}

/** Every reminder of the record, past or future, in order and with no cap. */
export function expectedReminders(record) {
  const {profile, procedures, reminderPrefs} = record;
  const names = {};
  for (const found of expectedItems(record)) {
    for (const [day, name] of mentionsOf(found, procedures[found.id])) {
      (names[day] ??= []).push(name);
    }
  }
  const lines = Object.fromEntries(
    Object.entries(names).map(([day, named]) => [day, [sentence(named)]]),
  );
  const repaid = repaidOn(profile);
  const decembers = repaid
    ? range(yearOf(repaid), firstYearOf(profile) + 12)
        .map(year => `${year}-12-01`)
        .filter(day => day >= repaid)
    : [];
  for (const type of Object.keys(reminderPrefs).filter(
    key => reminderPrefs[key],
  )) {
    decembers.forEach(day =>
      (lines[day] ??= []).push(en.reminder.december[type]),
    );
  }
  return Object.keys(lines)
    .sort()
    .map(day => ({day, text: lines[day].join('\n')}));
}

import {array, boolean, number, object, string} from 'yup';
import {CATEGORIES, type Day} from '../../data/vocabulary';
import {isDay, plusYears, yearOf, yearsFrom} from '../calendar/days';
import {dayField, noteField, problem, titleField, todayOf} from './fields';

export const FIRST_GIFT_YEAR = 2020;
export const REMINDER_OFFSETS = [30, 7, 1, 0];

export const giftYearsOn = (today: Day) =>
  yearsFrom(FIRST_GIFT_YEAR, yearOf(today) + 1);

const occupancyField = dayField
  .test('earliest', problem('occupancyTooEarly'), (day, {parent}) => {
    const handover: Day | null = parent.handoverDate;
    return (
      !day || !handover || !isDay(handover) || day >= plusYears(handover, -1)
    );
  })
  .test(
    'latest',
    problem('occupancyTooLate'),
    (day, context) => !day || day <= plusYears(todayOf(context), 1),
  );

const completionField = dayField.test(
  'latest',
  problem('completionAfterHandover'),
  (day, {parent}) => !day || day <= parent.handoverDate,
);

const giftYearField = number()
  .required(problem('giftYearRequired'))
  .test('range', problem('giftYearOutOfRange'), (year, context) =>
    giftYearsOn(todayOf(context)).includes(year),
  );

export const profileForm = object({
  houseType: string().required(problem('choiceRequired')),
  prefectureCode: string().required(problem('prefectureRequired')),
  handoverDate: dayField,
  occupancyDate: occupancyField,
  // A wrong guess would put the long-term excellent declaration a year late.
  completion: string()
    .nullable()
    .when(['houseType', 'longTermExcellent'], ([type, longTerm], field) =>
      type !== 'used' && longTerm
        ? field.required(problem('choiceRequired'))
        : field,
    ),
  completionDate: string()
    .nullable()
    .when(['houseType', 'completion'], ([type, completion], field) =>
      type !== 'used' && completion === 'earlier' ? completionField : field,
    ),
  giftYear: number()
    .nullable()
    .when('giftReceived', ([received], field) =>
      received ? giftYearField : field,
    ),
});

export const customDeadlineFields = {
  title: titleField,
  category: string().oneOf(CATEGORIES).required(),
  dueDate: dayField,
  reminderOffsets: array(number().oneOf(REMINDER_OFFSETS).required())
    .required()
    .test('distinct', offsets => new Set(offsets).size === offsets.length),
};

export const customDeadlineForm = object({
  ...customDeadlineFields,
  note: noteField,
});

export const submissionProblem = (day: Day, today: Day) =>
  day > today ? problem('submittedInFuture') : undefined;

export const repaymentForm = (handoverDate: Day) =>
  object({
    date: dayField.test(
      'earliest',
      problem('repaymentBeforeHandover'),
      day => !day || day >= handoverDate,
    ),
    under10Years: boolean().required(problem('choiceRequired')),
  });

import {searchPrefectures} from '../../src/domain/prefectureSearch';
import {
  answersFrom,
  BLANK_ANSWERS,
  factsFrom,
} from '../../src/domain/profileAnswers';
import {
  confirmsDeletion,
  locationField,
  noteField,
  titleField,
} from '../../src/domain/validation/fields';
import {
  customDeadlineForm,
  profileForm,
  repaymentForm,
  submissionProblem,
} from '../../src/domain/validation/forms';
import {custom, profileOf, TODAY} from '../support/households';

function problemsOf(schema, value) {
  try {
    schema.validateSync(value, {abortEarly: false, context: {today: TODAY}});
    return [];
  } catch (error) {
    return error.errors;
  }
}

describe.each([
  ['title', 60, titleField],
  ['note', 500, noteField],
  ['location', 100, locationField],
])('a %s of up to %i characters', (name, limit, field) => {
  test.each(['a', '𠮷'])('takes that many of %s, after trimming', character => {
    expect(problemsOf(field, `\u3000 ${character.repeat(limit)}\n`)).toEqual(
      [],
    );
  });

  test('refuses one more', () => {
    expect(problemsOf(field, 'あ'.repeat(limit + 1))).toEqual([
      `${name}TooLong`,
    ]);
  });
});

describe('the profile form', () => {
  const answers = answersFrom(profileOf());

  test.each([
    [{occupancyDate: '2025-12-18'}, []],
    [{occupancyDate: '2025-12-17'}, ['occupancyTooEarly']],
    [{occupancyDate: '2028-01-07'}, []],
    [{occupancyDate: '2028-01-08'}, ['occupancyTooLate']],
    [{handoverDate: '2027-02-30'}, ['dateOutOfRange']],
    [{giftReceived: true, giftYear: 2019}, ['giftYearOutOfRange']],
    [{giftReceived: true, giftYear: 2020}, []],
    [{giftReceived: true, giftYear: 2028}, []],
    [{giftReceived: true, giftYear: 2029}, ['giftYearOutOfRange']],
    [{giftReceived: true}, ['giftYearRequired']],
    [{longTermExcellent: true}, ['choiceRequired']],
    [{longTermExcellent: true, houseType: 'used'}, []],
    [{completion: 'earlier'}, ['dateRequired']],
    [{completion: 'earlier', completionDate: '2026-12-18'}, []],
    [
      {completion: 'earlier', completionDate: '2026-12-19'},
      ['completionAfterHandover'],
    ],
  ])('%j has the problems %j', (changes, problems) => {
    expect(problemsOf(profileForm, {...answers, ...changes})).toEqual(problems);
  });

  test('left blank asks for the four answers that have no default', () => {
    expect(problemsOf(profileForm, BLANK_ANSWERS).sort()).toEqual([
      'choiceRequired',
      'dateRequired',
      'dateRequired',
      'prefectureRequired',
    ]);
  });

  test('opened and saved unchanged gives the same profile', () => {
    const profile = profileOf({
      completionDate: '2026-10-30',
      giftYear: 2026,
      fireResistant: true,
      loanClaim: 'selfFiled',
    });
    expect(profileOf(factsFrom(answersFrom(profile)))).toEqual(profile);
  });

  test('drops the answers to questions that it no longer shows', () => {
    const stale = {
      giftYear: 2026,
      completion: 'atHandover',
      completionDate: '2026-10-30',
    };
    expect(factsFrom({...answers, ...stale})).toMatchObject({
      giftYear: null,
      completionDate: null,
    });
  });
});

test.each([
  [{title: 'あ', reminderOffsets: []}, 0],
  [{reminderOffsets: [30, 7, 1, 0]}, 0],
  [{title: ' \u3000'}, 1],
  [{dueDate: null}, 1],
  [{reminderOffsets: [14]}, 1],
  [{reminderOffsets: [7, 7]}, 1],
])('a custom deadline with %j has %i problems', (changes, count) => {
  expect(
    problemsOf(customDeadlineForm, {
      ...custom(TODAY).custom,
      note: '',
      ...changes,
    }),
  ).toHaveLength(count);
});

test.each([
  ['2027-01-07', undefined],
  ['2027-01-08', 'submittedInFuture'],
])('a submission on %s has the problem %s', (day, problem) => {
  expect(submissionProblem(day, TODAY)).toBe(problem);
});

test.each([
  ['2026-12-18', false, []],
  ['2026-12-17', true, ['repaymentBeforeHandover']],
  ['2030-01-01', null, ['choiceRequired']],
])(
  'a repayment on %s answered %s has the problems %j',
  (date, under10Years, problems) => {
    expect(
      problemsOf(repaymentForm('2026-12-18'), {date, under10Years}),
    ).toEqual(problems);
  },
);

describe('the word that confirms Delete all', () => {
  test.each([
    '削除',
    'DELETE',
    'delete',
    'ＤＥＬＥＴＥ',
    'Ｄｅｌｅｔｅ',
    ' 削除\u3000',
  ])('can be "%s"', typed => {
    expect(confirmsDeletion(typed)).toBe(true);
  });

  test.each(['', '削', 'さくじょ', 'DELET', 'DELETE ALL'])(
    'cannot be "%s"',
    typed => {
      expect(confirmsDeletion(typed)).toBe(false);
    },
  );
});

describe('the prefecture search', () => {
  test.each([
    ['愛知', ['23']],
    ['愛知県', ['23']],
    ['あいち', ['23']],
    ['アイチ', ['23']],
    ['ｷﾞﾌ', ['21']],
    [' ＡＩＣＨＩ ', ['23']],
    ['Aichi Prefecture', ['23']],
    ['Tōkyō', ['13']],
    ['tokyo-to', ['13']],
    ['kyoto', ['26']],
    ['Osaka-fu', ['27']],
    ['fuku', ['07', '18', '40']],
    ['.*', []],
  ])('for "%s" finds %j', (typed, codes) => {
    expect(searchPrefectures(typed).map(({code}) => code)).toEqual(codes);
  });

  test('lists all 47 before anything is typed', () => {
    expect(searchPrefectures('')).toHaveLength(47);
  });
});

import {rules} from '../../src/data/rules';
import {
  ENERGY_CATEGORIES,
  HOUSE_TYPES,
  LOAN_CLAIMS,
} from '../../src/data/vocabulary';

const range = (from, to) =>
  Array.from({length: to - from + 1}, (_, index) => from + index);

test('the 47 prefectures are in the order of their codes', () => {
  expect(rules.prefectures.map(({code}) => code)).toEqual(
    range(1, 47).map(code => String(code).padStart(2, '0')),
  );
});

describe('the deduction table', () => {
  const {rows} = rules.deduction;
  const cells = (house, categories, from, to) =>
    categories.flatMap(category =>
      range(from, to).map(year => `${house} ${category} ${year}`),
    );

  test('covers each house, category and year exactly once', () => {
    const covered = rows.flatMap(row =>
      cells(
        row.house,
        row.energyCategories,
        row.occupancyYearFrom,
        row.occupancyYearTo,
      ),
    );
    const all = ['new', 'used', 'dealerRenovated'].flatMap(house =>
      cells(house, ENERGY_CATEGORIES, 2022, 2030),
    );
    expect(covered.sort()).toEqual(all.sort());
  });

  test('gives a limit exactly where it gives years', () => {
    expect(
      rows.filter(row => (row.years === 0) !== (row.loanLimitManYen === null)),
    ).toEqual([]);
  });

  test('has family limits above the ordinary ones', () => {
    expect(
      rows.filter(row => row.familyLimitManYen <= row.loanLimitManYen),
    ).toEqual([]);
  });
});

test('every step template is used by a programme', () => {
  const used = rules.programmes.flatMap(({steps}) =>
    steps.map(({template}) => template),
  );
  expect(new Set(used)).toEqual(new Set(Object.keys(rules.stepTemplates)));
});

/** Whether one household can meet the conditions of all these entries. */
function canShowTogether(...entries) {
  const when = entries.flatMap(entry => entry.when ?? []);
  const unless = entries.flatMap(entry => entry.unless ?? []);
  const leavesAnAnswer = answers =>
    answers.some(
      answer =>
        !unless.includes(answer) &&
        when.every(fact => fact === answer || !answers.includes(fact)),
    );
  return (
    [HOUSE_TYPES, ENERGY_CATEGORIES, LOAN_CLAIMS].every(leavesAnAnswer) &&
    !when.some(fact => unless.includes(fact)) &&
    !(when.includes('lenderReports') && when.includes('lenderUnknown'))
  );
}

describe.each(Object.entries({...rules.templates, ...rules.stepTemplates}))(
  'the %s template',
  (_key, {bringItems, overlooked, followUps}) => {
    test('has no entry that is hidden from everyone', () => {
      const entries = [...bringItems, ...overlooked, ...followUps];
      expect(entries.filter(entry => !canShowTogether(entry))).toEqual([]);
    });

    test('never shows two papers that share a tick', () => {
      const clashes = bringItems.filter((paper, index) =>
        bringItems
          .slice(0, index)
          .some(
            other => other.key === paper.key && canShowTogether(paper, other),
          ),
      );
      expect(clashes).toEqual([]);
    });
  },
);

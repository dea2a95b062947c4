import {en} from '../../src/i18n/en';
import {ja} from '../../src/i18n/ja';
import {eraYear, wordings} from '../../src/i18n/wording';

const textsIn = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : textsIn(value, `${prefix}${key}.`),
  );

/** By key, with a phrase's plural forms taken together. */
function placeholdersIn(tree) {
  const found = {};
  for (const [key, text] of textsIn(tree)) {
    const stem = key.replace(/_(zero|one|other)$/, '');
    found[stem] = new Set([
      ...(found[stem] ?? []),
      ...(text.match(/{{.*?}}/g) ?? []),
    ]);
  }
  return found;
}

test('Japanese and English have the same phrases, with the same placeholders', () => {
  expect(placeholdersIn(ja)).toEqual(placeholdersIn(en));
});

test('every English singular has its plural', () => {
  const stems = suffix =>
    textsIn(en).flatMap(([key]) =>
      key.endsWith(suffix) ? key.slice(0, -suffix.length) : [],
    );
  expect(stems('_one')).toEqual(stems('_other'));
});

test.each([
  [2018, '平成30年'],
  [2019, '令和元年'],
  [2020, '令和2年'],
])('%i is %s', (year, era) => {
  expect(eraYear(year)).toBe(era);
});

test('a tax year carries its era year in English too', () => {
  expect(wordings.en.year(2027)).toBe('2027 (令和9年)');
});

test.each([
  ['en', '2027-12-31', 'Fri, Jan 1'],
  ['en', '2026-12-31', 'Fri, Jan 1, 2027'],
  ['ja', '2027-12-31', '1月1日(金)'],
  ['ja', '2026-12-31', '2027年1月1日(金)'],
])('in %s, seen from %s, 2027-01-01 reads "%s"', (language, today, text) => {
  expect(wordings[language].nearDay('2027-01-01', today)).toBe(text);
});

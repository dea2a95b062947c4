import {rules} from '../data/rules';
import {foldForMatching} from './validation/fields';

const ROMAJI_SUFFIX = /(ken|fu|to|prefecture)$/;

/** Matches kanji, either kana, and romaji with or without macrons. */
export function searchPrefectures(typed: string) {
  const query = foldForMatching(typed);
  return rules.prefectures.filter(({name, kana}) =>
    [name.ja, name.en, kana]
      .map(foldForMatching)
      .some(
        spelling =>
          spelling.includes(query) ||
          spelling === query.replace(ROMAJI_SUFFIX, ''),
      ),
  );
}

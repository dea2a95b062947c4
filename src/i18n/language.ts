export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language of the app. */
export type Localized = Record<Language, string>;

export const LANGUAGE_NAMES: Localized = {ja: '日本語', en: 'English'};

import type {Language} from '../../i18n/language';

export interface Locale {
  /** Japanese if the phone's first language is, otherwise English. */
  language(): Language;
  isOnJapanTime(): boolean;
}

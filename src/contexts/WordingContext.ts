import {createContext} from 'react';
import {wordings} from '../i18n/wording';

/** Nearly every component reads it, and a context costs less than a selector. */
export const WordingContext = createContext(wordings.ja);

import type {Programme} from '../../data/types';
import type {Day} from '../../data/vocabulary';
import type {Wording} from '../../i18n/wording';

export const applicationLine = (
  {applicationsClose: day}: Programme,
  today: Day,
  {t, plainDay}: Wording,
) =>
  day &&
  t(day < today ? 'subsidies.closed' : 'subsidies.closes', {
    date: plainDay(day),
  });

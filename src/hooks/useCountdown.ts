import type {Day} from '../data/vocabulary';
import {daysBetween} from '../domain/calendar/days';
import {useToday, useWording} from './useStore';

/** "5 days", "Today" or "3 days overdue", whole and in its two parts. */
export function useCountdown(
  due: Day,
  unit: 'unit' | 'unitBesideDate' = 'unit',
) {
  const {t} = useWording();
  const days = daysBetween(useToday(), due);
  if (days === 0) {
    return {figure: t('count.today'), unit: '', text: t('count.today')};
  }
  const count = Math.abs(days);
  return {
    figure: String(count),
    unit: t(days < 0 ? 'count.overdueUnit' : `count.${unit}`, {count}),
    text: t(days < 0 ? 'count.overdue' : 'count.left', {count}),
  };
}

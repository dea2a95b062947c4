import type {Day} from '../data/vocabulary';
import type {Wording} from '../i18n/wording';
import {daysBetween} from './calendar/days';
import type {DatedProcedure} from './procedures/procedure';

/** All that a widget needs to keep counting while the app stays closed. */
export interface WidgetSnapshot {
  version: 1;
  item: {
    procedureId: string;
    title: string;
    dueDate: Day;
    /** The due date as the user reads it. */
    dueText: string;
    /** As of the write. Widgets count from `dueDate` themselves. */
    daysLeft: number;
  } | null;
  /** The last four follow the number: "5 days", "1 day overdue". */
  labels: {
    heading: string;
    empty: string;
    today: string;
    day: string;
    days: string;
    dayOverdue: string;
    daysOverdue: string;
  };
}

export function buildWidgetSnapshot(
  nearest: DatedProcedure | undefined,
  today: Day,
  {t, fullDay}: Wording,
): WidgetSnapshot {
  return {
    version: 1,
    item: nearest
      ? {
          procedureId: nearest.id,
          title: nearest.shortTitle,
          dueDate: nearest.effectiveDueDate,
          dueText: fullDay(nearest.effectiveDueDate),
          daysLeft: daysBetween(today, nearest.effectiveDueDate),
        }
      : null,
    labels: {
      heading: t('widget.heading'),
      empty: t('widget.empty'),
      today: t('count.today'),
      day: t('count.unit', {count: 1}),
      days: t('count.unit', {count: 2}),
      dayOverdue: t('count.overdueUnit', {count: 1}),
      daysOverdue: t('count.overdueUnit', {count: 2}),
    },
  };
}

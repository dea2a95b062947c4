import type {Day} from '../data/vocabulary';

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

import type {Programme, ProgrammeStep, Template} from '../../data/types';
import type {Category, Day} from '../../data/vocabulary';
import {yearOf} from '../calendar/days';
import type {Entry} from '../household';

/** What the rules say about one procedure, before the user has touched it. */
export interface Guideline {
  id: string;
  templateKey: string;
  template: Template;
  dueDate: Day | null;
  /** A closure must not move it, as with any day that tests a fact. */
  staysPut?: boolean;
  opensOn?: Day;
  refundLimit?: Day;
  taxYear?: number;
  programme?: Programme;
  step?: ProgrammeStep;
}

export interface Procedure extends Omit<Entry, 'custom'> {
  id: string;
  templateKey: string | null;
  title: string;
  shortTitle: string;
  category: Category;
  dueDate: Day | null;
  /** The due date after shifting: what applies if there is no override. */
  standardDate: Day | null;
  effectiveDueDate: Day | null;
  shifted: boolean;
  reminderOffsets: number[];
  /** The timeline year, from 1. */
  year: number;
  /** Null for a custom deadline. */
  guideline: Guideline | null;
}

export type DatedProcedure = Procedure & {effectiveDueDate: Day};

export const isOpen = (procedure: Procedure) => procedure.status === 'open';

export const isPending = (procedure: Procedure): procedure is DatedProcedure =>
  isOpen(procedure) && procedure.effectiveDueDate !== null;

export const isOverdue = (procedure: Procedure, today: Day) =>
  isPending(procedure) && procedure.effectiveDueDate < today;

export const needsDate = (procedure: Procedure) =>
  isOpen(procedure) &&
  procedure.effectiveDueDate === null &&
  !procedure.guideline?.step?.openEnded;

/** Overdue, or still undated when its tax year is over. */
export const isPast = (procedure: Procedure, today: Day) =>
  isOverdue(procedure, today) ||
  (needsDate(procedure) &&
    (procedure.guideline?.taxYear ?? Infinity) < yearOf(today));

/** An earlier date that the user set for themselves does not make it late. */
export const wasFiledLate = ({
  submittedAt,
  standardDate,
  effectiveDueDate,
}: Procedure) =>
  [standardDate, effectiveDueDate].every(
    due => due && submittedAt && submittedAt > due,
  );

/** Something that happens, and so is done rather than submitted. */
export const isEvent = ({templateKey, step}: Guideline) =>
  templateKey === 'giftRidgeRaising' ||
  templateKey === 'giftMoveIn' ||
  Boolean(step?.openEnded);

const UNDATED_LAST = '9999';

export function byDate(a: Procedure, b: Procedure) {
  const first = a.effectiveDueDate ?? UNDATED_LAST;
  const second = b.effectiveDueDate ?? UNDATED_LAST;
  return first < second ? -1 : Number(first > second);
}

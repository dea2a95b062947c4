import type {Paper} from '../data/types';
import {fitted, type Facts} from './facts';
import {isOpen, type Procedure} from './procedures/procedure';

export interface Progress {
  done: number;
  total: number;
}

export const progressOf = <T>(
  items: readonly T[],
  isDone: (item: T) => boolean,
): Progress => ({done: items.filter(isDone).length, total: items.length});

export const papersOf = (procedure: Procedure, facts: Facts) =>
  fitted(procedure.guideline?.template.bringItems, facts);

/** A tick on a paper that no longer applies is kept, but not counted. */
export const paperProgress = (papers: Paper[], ticks: string[] = []) =>
  progressOf(papers, ({key}) => ticks.includes(key));

export const closedProgress = (procedures: Procedure[]) =>
  progressOf(procedures, procedure => !isOpen(procedure));

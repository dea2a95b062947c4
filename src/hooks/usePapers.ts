import type {Procedure} from '../domain/procedures/procedure';
import {paperProgress, papersOf} from '../domain/progress';
import {selectFacts, selectTicks} from '../store/selectors';
import {useHomeSelector} from './useStore';

/** A procedure's "What to bring", fitted to the household. */
export function usePapers(procedure: Procedure) {
  const papers = papersOf(procedure, useHomeSelector(selectFacts));
  const ticks = useHomeSelector(state => selectTicks(state)[procedure.id]);
  return {papers, progress: paperProgress(papers, ticks)};
}

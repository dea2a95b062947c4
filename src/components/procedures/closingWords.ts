import {isEvent, type Procedure} from '../../domain/procedures/procedure';

const FILING = {
  action: 'detail.markSubmitted',
  date: 'detail.submissionDate',
  on: 'detail.submittedOn',
  status: 'status.submitted',
} as const;
const EVENT = {
  action: 'detail.markDone',
  date: 'detail.doneDate',
  on: 'detail.doneOn',
  status: 'gift.state.done',
} as const;

/** The keys of the words for finishing this procedure. */
export const closingWords = ({guideline}: Pick<Procedure, 'guideline'>) =>
  guideline && isEvent(guideline) ? EVENT : FILING;

export const statusWord = (
  procedure: Pick<Procedure, 'guideline' | 'status'>,
) =>
  procedure.status === 'submitted'
    ? closingWords(procedure).status
    : (`status.${procedure.status}` as const);

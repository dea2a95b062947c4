import type {Day} from '../../data/vocabulary';
import {isOpen, type Procedure} from '../../domain/procedures/procedure';
import type {Wording} from '../../i18n/wording';
import {closingWords} from './closingWords';

export function missingDate(procedure: Procedure, {t, language}: Wording) {
  const prompt = isOpen(procedure) && procedure.guideline?.template.datePrompt;
  return prompt ? prompt[language] : t('procedure.noDate');
}

/** "Tue, Jan 12 · shifted", or what stands in for a missing date. */
export function dateLine(procedure: Procedure, today: Day, wording: Wording) {
  const {t, nearDay} = wording;
  const {effectiveDueDate, shifted, unconfirmed, submittedAt} = procedure;
  if (!effectiveDueDate) {
    return submittedAt
      ? t(closingWords(procedure).on, {date: nearDay(submittedAt, today)})
      : missingDate(procedure, wording);
  }
  return [
    nearDay(effectiveDueDate, today),
    shifted && t('procedure.shifted'),
    unconfirmed && t('procedure.unconfirmed'),
  ]
    .filter(Boolean)
    .join(t('format.dot'));
}

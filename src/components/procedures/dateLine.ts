import type {Day} from '../../data/vocabulary';
import {isOpen, type Procedure} from '../../domain/procedures/procedure';
import type {Wording} from '../../i18n/wording';

/** "Tue, Jan 12 · shifted", or what stands in for a missing date. */
export function dateLine(procedure: Procedure, today: Day, wording: Wording) {
  const {t, language, nearDay} = wording;
  const {effectiveDueDate, guideline, shifted, unconfirmed} = procedure;
  if (!effectiveDueDate) {
    const prompt = isOpen(procedure) && guideline?.template.datePrompt;
    return prompt ? prompt[language] : t('procedure.noDate');
  }
  return [
    nearDay(effectiveDueDate, today),
    shifted && t('procedure.shifted'),
    unconfirmed && t('procedure.unconfirmed'),
  ]
    .filter(Boolean)
    .join(t('format.dot'));
}

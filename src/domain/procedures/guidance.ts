import {rules} from '../../data/rules';
import type {TemplateKey} from '../../data/types';
import type {Category} from '../../data/vocabulary';
import type {Procedure} from './procedure';

const TYPICAL_OF_KIND: Partial<Record<Category, TemplateKey>> = {
  address: 'address',
  registration: 'registration',
  acquisitionTax: 'acquisitionTax',
  loanDeduction: 'firstReturn',
  yearEnd: 'yearEnd',
  gift: 'giftDeclaration',
  propertyTax: 'longTermDeclaration',
  insurance: 'insurance',
};

/** A custom deadline borrows the office of its kind. */
export function officeOf({guideline, category}: Procedure) {
  const typical = TYPICAL_OF_KIND[category];
  return (guideline?.template ?? (typical && rules.templates[typical]))?.office;
}

/** A custom gift item is a partner's declaration, or another year's. */
export const declaresGift = ({templateKey, category}: Procedure) =>
  templateKey === 'giftDeclaration' || (!templateKey && category === 'gift');

/** Other templates' advice names periods that a custom deadline may not have. */
export function lateAdviceOf(procedure: Procedure) {
  if (declaresGift(procedure)) {
    return rules.templates.giftDeclaration.ifLate;
  }
  return procedure.category === 'insurance'
    ? rules.templates.insurance.ifLate
    : procedure.guideline?.template.ifLate;
}

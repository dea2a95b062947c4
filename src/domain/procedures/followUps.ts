import {rules} from '../../data/rules';
import type {FollowUp} from '../../data/types';
import type {Day} from '../../data/vocabulary';
import type {Language} from '../../i18n/language';
import {plusMonths} from '../calendar/days';
import {
  DEFAULT_CUSTOM,
  type CustomDeadline,
  type HomeFacts,
} from '../household';
import {isOpen, type Procedure} from './procedure';

/** What the custom form opens with. */
export interface Draft extends Partial<CustomDeadline> {
  hint?: string;
}

function addressRegisterLimit({occupancyDate}: HomeFacts): Day {
  const {months, notBefore} = rules.periods.addressRegister;
  const counted = plusMonths(occupancyDate, months);
  return counted < notBefore ? notBefore : counted;
}

export function draftFollowUp(
  {title, hint, category, due}: FollowUp,
  parent: Procedure,
  home: HomeFacts,
  language: Language,
): Draft {
  const dates = {
    sameDay: parent.dueDate,
    addressRegister: addressRegisterLimit(home),
  };
  const dueDate = due && dates[due];
  const {reminderOffsets} =
    category === parent.category ? parent : DEFAULT_CUSTOM;
  return {
    title: title[language],
    hint: hint[language],
    category,
    reminderOffsets,
    ...(dueDate && {dueDate}),
  };
}

/** A follow-up is stored as any custom deadline, so it is known by its title. */
export const openFollowUp = ({title}: FollowUp, procedures: Procedure[]) =>
  procedures.find(
    item =>
      isOpen(item) && (item.title === title.ja || item.title === title.en),
  );

/** The renewal after a finished one, or null if it is already entered. */
export function draftRenewal(
  renewed: Procedure,
  procedures: Procedure[],
  language: Language,
): Draft | null {
  const {category, reminderOffsets, guideline, effectiveDueDate} = renewed;
  const [next] = rules.templates.insurance.followUps;
  const titles = guideline ? Object.values(next?.title ?? {}) : [renewed.title];
  const entered = procedures.some(
    item =>
      titles.includes(item.title) &&
      (item.effectiveDueDate ?? '') > (effectiveDueDate ?? ''),
  );
  return entered
    ? null
    : {
        title: guideline ? next?.title[language] : renewed.title,
        hint: next?.hint[language],
        category,
        reminderOffsets,
      };
}

/** The next year-end adjustment, if it has no date and so no reminder. */
export function undatedYearEnd(procedures: Procedure[], thisYear: number) {
  const next = procedures.find(
    item =>
      item.templateKey === 'yearEnd' &&
      isOpen(item) &&
      (item.guideline?.taxYear ?? 0) >= thisYear,
  );
  return next?.effectiveDueDate ? undefined : next;
}

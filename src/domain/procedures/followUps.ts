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
const isFollowUp = ({title}: FollowUp, item: Procedure) =>
  Object.values(title).includes(item.title);

export const openFollowUp = (followUp: FollowUp, procedures: Procedure[]) =>
  procedures.find(item => isOpen(item) && isFollowUp(followUp, item));

/** The renewal after a finished one, or null if it is already entered. */
export function draftRenewal(
  renewed: Procedure,
  procedures: Procedure[],
  language: Language,
): Draft | null {
  const {category, reminderOffsets, guideline, effectiveDueDate} = renewed;
  const [next] = rules.templates.insurance.followUps;
  const continues = (item: Procedure) =>
    guideline ? next && isFollowUp(next, item) : item.title === renewed.title;
  const entered = procedures.some(
    item =>
      continues(item) &&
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

import {dayInJapan} from '../../src/domain/calendar/days';
import {deductionFor} from '../../src/domain/deduction';
import type {Household} from '../../src/domain/household';
import {deriveProcedures} from '../../src/domain/procedures/derive';
import {groupPending, pendingByDate} from '../../src/domain/procedures/groups';
import {planReminders} from '../../src/domain/reminders/planReminders';
import {milestonesOf} from '../../src/domain/timeline';
import {wordings} from '../../src/i18n/wording';

const PROCEDURE_FIELDS = [
  'id',
  'templateKey',
  'title',
  'category',
  'dueDate',
  'effectiveDueDate',
  'shifted',
  'userOverrideDate',
  'status',
  'submittedAt',
  'note',
  'reminderOffsets',
  'year',
] as const;

export function describePlan(household: Household, now: number) {
  const procedures = deriveProcedures(household, wordings.en);
  const groups = groupPending(pendingByDate(procedures), dayInJapan(now));
  const deduction = deductionFor(household.profile);
  return {
    procedures: procedures.map(procedure =>
      Object.fromEntries(PROCEDURE_FIELDS.map(name => [name, procedure[name]])),
    ),
    groups: Object.fromEntries(
      Object.entries(groups).map(([name, members]) => [
        name,
        members.map(({id}) => id),
      ]),
    ),
    deduction: deduction && {
      years: deduction.years,
      loanLimitManYen: deduction.loanLimitManYen,
    },
    milestones: milestonesOf(household.profile),
    reminders: planReminders(household, procedures, now, wordings.en).map(
      ({day, text}) => ({day, text}),
    ),
  };
}

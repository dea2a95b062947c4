import type {Day} from '../../data/vocabulary';
import {inYear, plusDays, yearOf, yearsFrom} from '../calendar/days';
import {endingRepaymentOf} from '../deduction';
import {lastYearOf} from '../home';
import {
  DEDUCTION_TYPES,
  type DeductionType,
  type HomeRecord,
  type Profile,
} from '../household';
import {isPending, type Procedure} from '../procedures/procedure';

const REFUND_LIMIT_OFFSETS = [30, 7, 0];
const DECEMBER_NOTICE_DAY = '12-01';

export interface Mention {
  procedure: Procedure;
  about: 'deadline' | 'opening' | 'refundLimit';
  daysLeft: number;
}

/** Everything that one day's notification has to say. */
export interface ReminderDay {
  mentions: Mention[];
  decemberNotices: DeductionType[];
}

function decemberDays(profile: Profile) {
  const repaid = endingRepaymentOf(profile);
  if (!repaid) {
    return [];
  }
  return yearsFrom(yearOf(repaid), lastYearOf(profile))
    .map(year => inYear(year, DECEMBER_NOTICE_DAY))
    .filter(day => day >= repaid);
}

export function collectReminderDays(
  record: Pick<HomeRecord, 'profile' | 'reminderPrefs'>,
  procedures: Procedure[],
) {
  const days = new Map<Day, ReminderDay>();
  const on = (day: Day) => {
    const content = days.get(day) ?? {mentions: [], decemberNotices: []};
    days.set(day, content);
    return content;
  };

  for (const procedure of procedures.filter(isPending)) {
    // An override can put two of an item's reminders on one day. The first wins.
    const countDown = (about: Mention['about'], to: Day, offsets: number[]) => {
      for (const daysLeft of offsets) {
        const {mentions} = on(plusDays(to, -daysLeft));
        if (mentions.at(-1)?.procedure !== procedure) {
          mentions.push({procedure, about, daysLeft});
        }
      }
    };
    const {effectiveDueDate: due, reminderOffsets, guideline} = procedure;
    countDown('deadline', due, reminderOffsets);
    if (guideline?.opensOn && guideline.opensOn < due) {
      countDown('opening', guideline.opensOn, [0]);
    }
    if (guideline?.refundLimit) {
      countDown('refundLimit', guideline.refundLimit, REFUND_LIMIT_OFFSETS);
    }
  }

  const notices = DEDUCTION_TYPES.filter(type => record.reminderPrefs[type]);
  if (notices.length > 0) {
    for (const day of decemberDays(record.profile)) {
      on(day).decemberNotices = notices;
    }
  }
  return days;
}

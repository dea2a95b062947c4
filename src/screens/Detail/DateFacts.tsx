import {Bullet} from '../../components/basics/Bullet';
import {daysBetween} from '../../domain/calendar/days';
import {prefectureOf} from '../../domain/home';
import {doubtsAbout} from '../../domain/procedures/dateChoices';
import {
  isOverdue,
  isPending,
  type DatedProcedure,
  type Procedure,
} from '../../domain/procedures/procedure';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';

function ReminderDays({procedure}: {procedure: DatedProcedure}) {
  const {t, comma} = useWording();
  const {guideline, reminderOffsets, effectiveDueDate} = procedure;
  const daysLeft = daysBetween(useToday(), effectiveDueDate);
  if (reminderOffsets.every(offset => offset > daysLeft)) {
    const why =
      reminderOffsets.length > 0
        ? 'detail.remindersPast'
        : 'custom.noReminders';
    return <Bullet icon="bell-off" ink="muted" text={t(why)} />;
  }
  const offsets = [
    ...(guideline?.opensOn ? [t('detail.onOpening')] : []),
    ...[...reminderOffsets]
      .sort((a, b) => b - a)
      .map(count => t('custom.offset', {count})),
  ]
    .join(comma)
    .toLowerCase();
  return (
    <Bullet icon="bell" ink="muted" text={t('detail.reminders', {offsets})} />
  );
}

/** Where the date comes from, and when the owner will hear of it. */
export function DateFacts({procedure}: {procedure: Procedure}) {
  const {t, language, plainDay} = useWording();
  const today = useToday();
  const profile = useHomeSelector(selectProfile);
  const prefecture = prefectureOf(profile.prefectureCode);
  const {guideline, templateKey, userOverrideDate} = procedure;
  const ahead = isPending(procedure) && !isOverdue(procedure, today);
  return (
    <>
      {templateKey === 'acquisitionTax' && prefecture?.source && (
        <Bullet
          icon="info"
          ink="muted"
          text={t(
            prefecture.source.official
              ? 'detail.prefectureDays'
              : 'detail.prefectureDaysSecondHand',
            {prefecture: prefecture.name[language], days: prefecture.days},
          )}
        />
      )}
      {guideline?.refundLimit !== undefined && (
        <Bullet
          icon="info"
          ink="muted"
          text={t('detail.refundLimit', {
            date: plainDay(guideline.refundLimit),
          })}
        />
      )}
      {ahead &&
        userOverrideDate !== null &&
        doubtsAbout(procedure, userOverrideDate, today).includes(
          'closedDay',
        ) && (
          <Bullet
            icon="alert-triangle"
            ink="amber"
            text={t('editDate.closedDay')}
          />
        )}
      {ahead && profile.notificationsOn && (
        <ReminderDays procedure={procedure} />
      )}
    </>
  );
}

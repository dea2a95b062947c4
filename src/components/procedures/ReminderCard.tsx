import type {Reminder} from '../../domain/reminders/planReminders';
import {useWording} from '../../hooks/useStore';
import {Card} from '../basics/Card';
import {RowContent} from '../basics/Row';

export function ReminderCard({reminder}: {reminder: Reminder}) {
  const {fullDay} = useWording();
  return (
    <Card>
      <RowContent
        bold
        emblem={{icon: 'bell', tone: 'indigo'}}
        title={fullDay(reminder.day)}
        details={[reminder.text]}
      />
    </Card>
  );
}

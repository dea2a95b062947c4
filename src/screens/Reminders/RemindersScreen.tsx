import {Hero} from '../../components/layout/Hero';
import {ListScreen} from '../../components/layout/Screen';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {BannerNotice} from '../../components/procedures/BannerNotice';
import {ReminderCard} from '../../components/procedures/ReminderCard';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';

export function RemindersScreen() {
  const {t} = useWording();
  const {notificationsOn, notifyTime} = useHomeSelector(selectProfile);
  const health = useHomeSelector(state => state.session.reminderHealth);
  const planned = useHomeSelector(state => state.session.reminders);
  const reminders = health === 'blocked' ? [] : planned;
  const trouble = notificationsOn && health !== 'working' && health;
  return (
    <ListScreen
      title={t('upcoming.title')}
      summary={
        reminders.length > 0 && (
          <HeadlineCard
            icon="bell"
            headline={t('upcoming.scheduled', {count: reminders.length})}
            below={t('settings.aroundInJapan', {time: notifyTime})}
          />
        )
      }
      above={trouble && <BannerNotice banner={trouble} />}
      items={reminders}
      keyOf={({day}) => day}
      renderItem={reminder => <ReminderCard reminder={reminder} />}
      below={
        reminders.length === 0 &&
        !trouble && (
          <Hero
            icon="bell-off"
            tone="grey"
            title={t('upcoming.none')}
            text={t(notificationsOn ? 'upcoming.noDates' : 'upcoming.off')}
          />
        )
      }
    />
  );
}

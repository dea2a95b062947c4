import {useNavigation} from '@react-navigation/native';
import {CardGroup} from '../../components/basics/Card';
import {Row} from '../../components/basics/Row';
import {SwitchRow} from '../../components/inputs/Toggles';
import {usePicker} from '../../components/inputs/usePicker';
import {Section} from '../../components/layout/Section';
import {BannerNotice} from '../../components/procedures/BannerNotice';
import {useServices} from '../../contexts/ServicesContext';
import type {Profile} from '../../domain/household';
import {
  useAppSelector,
  useSave,
  useToday,
  useWording,
} from '../../hooks/useStore';
import {edits} from '../../store/edits';

export function ReminderSettings({profile}: {profile: Profile}) {
  const {t, nearDay} = useWording();
  const {locale} = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const save = useSave();
  const health = useAppSelector(state => state.session.reminderHealth);
  const nextDay = useAppSelector(state => state.session.reminders[0]?.day);
  const timePicker = usePicker(t('settings.time'), {
    mode: 'time',
    value: profile.notifyTime,
    onChange: notifyTime => save(edits.changeProfile({notifyTime})),
  });
  return (
    <Section title={t('settings.reminders')}>
      {profile.notificationsOn && health !== 'working' && (
        <BannerNotice banner={health} />
      )}
      <CardGroup>
        <SwitchRow
          emblem={{icon: 'bell', tone: 'indigo'}}
          title={t('settings.notifications')}
          details={[t('settings.oneADay')]}
          value={profile.notificationsOn}
          onChange={notificationsOn =>
            save(edits.changeProfile({notificationsOn}))
          }
        />
        <Row
          emblem={{icon: 'clock', tone: 'indigo'}}
          title={t('settings.time')}
          details={[
            t(
              locale.isOnJapanTime()
                ? 'settings.around'
                : 'settings.aroundInJapan',
              {
                time: profile.notifyTime,
              },
            ),
          ]}
          onPress={timePicker.open}
        />
        <Row
          emblem={{icon: 'list', tone: 'indigo'}}
          title={t('upcoming.title')}
          details={[
            nextDay && health !== 'blocked'
              ? t('upcoming.next', {date: nearDay(nextDay, today)})
              : t('upcoming.none'),
          ]}
          onPress={() => navigation.navigate('Reminders')}
        />
      </CardGroup>
      {timePicker.sheet}
    </Section>
  );
}

import {useNavigation} from '@react-navigation/native';
import {Screen} from '../../components/layout/Screen';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {describeHome} from '../../components/profile/describeHome';
import {hasLoan} from '../../domain/home';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';
import {AboutSettings} from './AboutSettings';
import {AppearanceSettings} from './AppearanceSettings';
import {DataSettings} from './DataSettings';
import {DecemberSettings} from './DecemberSettings';
import {ReminderSettings} from './ReminderSettings';

export function SettingsScreen() {
  const wording = useWording();
  const navigation = useNavigation();
  const profile = useHomeSelector(selectProfile);
  return (
    <Screen
      tab
      title={wording.t('tabs.Settings')}
      summary={
        <HeadlineCard
          above={wording.t('profile.edit')}
          {...describeHome(profile, wording)}
          onPress={() => navigation.navigate('EditProfile')}
        />
      }>
      <ReminderSettings profile={profile} />
      <DataSettings />
      <AppearanceSettings profile={profile} />
      {hasLoan(profile) && <DecemberSettings />}
      <AboutSettings />
    </Screen>
  );
}

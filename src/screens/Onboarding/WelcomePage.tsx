import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {Notice} from '../../components/basics/Notice';
import {PillChoice} from '../../components/inputs/Choices';
import {Hero} from '../../components/layout/Hero';
import {Section} from '../../components/layout/Section';
import {Disclaimers} from '../../components/profile/Disclaimers';
import {useRestore} from '../../components/restore/useRestore';
import {useAppDispatch, useAppSelector, useWording} from '../../hooks/useStore';
import {LANGUAGE_NAMES, LANGUAGES} from '../../i18n/language';
import {loadStorage} from '../../store/saving';
import {onboardingLanguageChosen} from '../../store/sessionSlice';
import {WelcomeFrame} from './WelcomeFrame';

export function WelcomePage({onAccept}: {onAccept(): void}) {
  const {t, language} = useWording();
  const dispatch = useAppDispatch();
  const readFailure = useAppSelector(state => state.storage.readFailure);
  const restore = useRestore();
  return (
    <WelcomeFrame
      footer={<Button label={t('welcome.accept')} onPress={onAccept} />}>
      {readFailure && (
        <Notice
          title={t('unread.title')}
          text={t(
            readFailure.problem === 'newer' ? 'unread.newer' : 'unread.text',
          )}
          action={{
            label: t('common.tryAgain'),
            onPress: () => dispatch(loadStorage()),
          }}
        />
      )}
      <Hero
        icon="home"
        tone="indigo"
        title={t('appName')}
        text={t('welcome.tagline')}
      />
      <View style={styles.centered}>
        <PillChoice
          label={t('settings.language')}
          labelHidden
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={value => dispatch(onboardingLanguageChosen(value))}
        />
      </View>
      <Section title={t('welcome.beforeYouStart')}>
        <Disclaimers />
        <Button
          variant="link"
          icon="upload"
          label={t('restore.fromFile')}
          onPress={restore.fromFile}
          style={styles.centered}
        />
      </Section>
      {restore.sheet}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  centered: {alignSelf: 'center'},
});

import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {Hero} from '../../components/layout/Hero';
import {ReminderCard} from '../../components/procedures/ReminderCard';
import {Section} from '../../components/layout/Section';
import {
  useAppDispatch,
  useAppSelector,
  useSave,
  useWording,
} from '../../hooks/useStore';
import {edits} from '../../store/edits';
import {askPermission} from '../../store/lifecycle';
import {WelcomeFrame} from './WelcomeFrame';

export function PermissionScreen() {
  const {t} = useWording();
  const dispatch = useAppDispatch();
  const save = useSave();
  const first = useAppSelector(state => state.session.reminders[0]);
  return (
    <WelcomeFrame
      centered
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('permission.later')}
            onPress={() => save(edits.answerPrompt({permissionAsked: true}))}
          />
          <Button
            label={t('permission.allow')}
            onPress={() => dispatch(askPermission())}
          />
        </ButtonRow>
      }>
      <Hero
        icon="bell"
        tone="indigo"
        discSize={120}
        title={t('permission.title')}
        text={t('permission.why')}
      />
      {first && (
        <Section title={t('permission.first')}>
          <ReminderCard reminder={first} />
        </Section>
      )}
    </WelcomeFrame>
  );
}

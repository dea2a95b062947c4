import {useNavigation} from '@react-navigation/native';
import type {Emblem} from '../basics/Icon';
import {Notice} from '../basics/Notice';
import {useServices} from '../../contexts/ServicesContext';
import type {Banner} from '../../domain/banners';
import type {Prompts} from '../../domain/household';
import {
  useAppDispatch,
  useSave,
  useToday,
  useWording,
} from '../../hooks/useStore';
import {edits} from '../../store/edits';
import {refresh, unblockReminders} from '../../store/lifecycle';
import {attempt} from '../../store/saving';
import {shareExport} from '../../store/transfers';

interface Behaviour extends Emblem {
  act(): void;
  dismissal?: Partial<Prompts>;
}

export function BannerNotice({banner}: {banner: Banner}) {
  const {t} = useWording();
  const {system} = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const save = useSave();
  const today = useToday();

  const behaviours: Record<Banner, Behaviour> = {
    blocked: {
      icon: 'bell-off',
      tone: 'amber',
      act: () => dispatch(unblockReminders()),
    },
    failed: {icon: 'bell-off', tone: 'amber', act: () => dispatch(refresh())},
    catchUp: {
      icon: 'check-square',
      tone: 'indigo',
      act: () => navigation.navigate('CatchUp'),
      dismissal: {catchUpDismissed: true},
    },
    appPausing: {
      icon: 'moon',
      tone: 'amber',
      act: () =>
        dispatch(attempt(() => system.openAppSettings(), 'openFailed')),
      dismissal: {appPausingDismissed: true},
    },
    backup: {
      icon: 'save',
      tone: 'teal',
      act: () => dispatch(shareExport('backup')),
      dismissal: {backupHandledOn: today},
    },
  };
  const {act, dismissal, ...emblem} = behaviours[banner];
  return (
    <Notice
      {...emblem}
      title={t(`banners.${banner}.title`)}
      text={t(`banners.${banner}.text`)}
      action={{label: t(`banners.${banner}.action`), onPress: act}}
      onDismiss={dismissal && (() => save(edits.answerPrompt(dismissal)))}
    />
  );
}

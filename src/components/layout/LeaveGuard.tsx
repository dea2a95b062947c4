import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useWording} from '../../hooks/useStore';
import {ConfirmSheet} from './ConfirmSheet';

/** Asks before the screen is left with something unsaved on it. */
export function LeaveGuard({unsaved}: {unsaved: boolean}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        title={t('leave.title')}
        text={t('leave.text')}
        confirmLabel={t('leave.discard')}
        onConfirm={() => {
          setLeaving(null);
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

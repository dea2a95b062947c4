import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSpokenError} from '../../hooks/useSpokenError';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {failureCleared} from '../../store/sessionSlice';
import {fixedColors} from '../../styles/colors';
import {radius, space} from '../../styles/metrics';
import {Notice} from '../basics/Notice';

/** A sheet covers the app's own toast, so each sheet draws one too. */
export function FailureToast() {
  const dispatch = useAppDispatch();
  const failure = useSpokenError(
    useAppSelector(state => state.session.failure),
  );
  const top = useSafeAreaInsets().top + space.sm;
  return (
    failure !== null && (
      <View role="alert" style={[styles.toast, {top}]}>
        <Notice
          tone="red"
          icon="alert-circle"
          text={failure}
          onDismiss={() => dispatch(failureCleared())}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    zIndex: 2,
    left: space.md,
    right: space.md,
    borderRadius: radius.card,
    boxShadow: fixedColors.floatingShadow,
  },
});

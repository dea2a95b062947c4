import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {fixedColors} from '../../styles/colors';
import {space} from '../../styles/metrics';
import {FailureToast} from './FailureToast';
import {SheetPanel, type SheetProps} from './SheetPanel';
import {useKeyboardPadding} from './useKeyboardPadding';

const OuterSheet = createContext<((inner: SheetProps | null) => void) | null>(
  null,
);

/**
 * Open for as long as it is mounted. A sheet inside another borrows the outer
 * one's modal, since iOS can freeze when nested modals close together.
 */
export function Sheet(props: SheetProps) {
  const showInOuter = useContext(OuterSheet);
  useLayoutEffect(() => {
    showInOuter?.(props);
    return () => showInOuter?.(null);
  }, [showInOuter, props]);
  return showInOuter ? null : <ModalSheet {...props} />;
}

function ModalSheet(props: SheetProps) {
  const [inner, setInner] = useState<SheetProps | null>(null);
  const {title, onClose} = inner ?? props;
  const paddingTop = useSafeAreaInsets().top + space.xl;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        {...useKeyboardPadding()}
        style={[styles.scrim, {paddingTop}]}>
        <OuterSheet value={setInner}>
          <SheetPanel {...props} hidden={inner !== null} />
        </OuterSheet>
        {inner && <SheetPanel {...inner} />}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <FailureToast />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: fixedColors.scrim,
  },
});

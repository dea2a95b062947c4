import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import {fixedColors} from '../../styles/colors';
import {radius, space} from '../../styles/metrics';
import {IconButton} from '../basics/Button';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';
import {FailureToast} from './FailureToast';

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view above content that scrolls. The sheet is then full height. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({title, onClose, pinned, footer, children}: Props) {
  const styles = useStyles();
  const {t} = useWording();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: top + space.xl}]}>
        <View
          style={[
            styles.sheet,
            !!pinned && styles.tall,
            {paddingBottom: Math.max(bottom, space.md)},
          ]}>
          <Inline style={styles.heading}>
            <Text role="heading" size="heading" bold style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Inline>
          {pinned ? <View style={styles.part}>{pinned}</View> : null}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.part}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.part}>{footer}</View> : null}
        </View>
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

const useStyles = themedStyles(palette => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: fixedColors.scrim,
  },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.background,
  },
  tall: {flexGrow: 1},
  heading: {
    paddingTop: space.md,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: {flex: 1},
  part: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
}));

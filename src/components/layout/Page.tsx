import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../contexts/ThemeContext';
import {space} from '../../styles/metrics';
import {useKeyboardPadding} from './useKeyboardPadding';

export interface PageProps {
  /** Stays above the home bar and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({footer, children}: PageProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.md);
  return (
    <KeyboardAvoidingView {...useKeyboardPadding()} style={styles.page}>
      {children}
      {footer ? (
        <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: {flex: 1, backgroundColor: palette.background},
  footer: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
}));

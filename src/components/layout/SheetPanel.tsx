import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import {radius, space} from '../../styles/metrics';
import {IconButton} from '../basics/Button';
import {Inline} from '../basics/Stack';
import {Text} from '../basics/Text';

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays in view above content that scrolls. The sheet is then full height. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel(props: SheetProps & {hidden?: boolean}) {
  const {title, onClose, pinned, footer, hidden, children} = props;
  const styles = useStyles();
  const {t} = useWording();
  const {bottom, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.sheet,
        !!pinned && styles.tall,
        hidden && styles.hidden,
        {
          paddingBottom: Math.max(bottom, space.md),
          paddingLeft: left,
          paddingRight: right,
        },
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
  );
}

const useStyles = themedStyles(palette => ({
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.background,
  },
  hidden: {display: 'none'},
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

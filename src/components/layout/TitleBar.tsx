import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../contexts/ThemeContext';
import {useWording} from '../../hooks/useStore';
import {space, TOUCH_TARGET} from '../../styles/metrics';
import {IconButton} from '../basics/Button';
import {Text} from '../basics/Text';

export interface TitleBarProps {
  title: string;
  /** A tab has a large title and no way back. */
  tab?: boolean;
  /** A few words, or a button, at the far end. */
  aside?: string;
  trailing?: ReactNode;
}

export function TitleBar({title, tab, aside, trailing}: TitleBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {t} = useWording();
  const paddingTop = useSafeAreaInsets().top + space.sm;
  return (
    <View style={[styles.bar, tab && styles.tabBar, {paddingTop}]}>
      {!tab && (
        <IconButton
          icon="chevron-left"
          ink="onHeader"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="heading"
        size={tab ? 'title' : 'heading'}
        ink="onHeader"
        centered={!tab}
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>
        {aside ? (
          <Text size="small" ink="onHeader">
            {aside}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingBottom: space.sm,
    backgroundColor: palette.header,
  },
  tabBar: {paddingHorizontal: space.gutter},
  title: {flex: 1},
  trailing: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '55%',
    justifyContent: 'center',
  },
}));

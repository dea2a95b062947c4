import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {memo} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import {Touchable} from '../components/basics/Touchable';
import {themedStyles} from '../contexts/ThemeContext';
import {useWording} from '../hooks/useStore';
import {space} from '../styles/metrics';
import type {TabRoutes} from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Timeline: 'calendar',
  Certificates: 'folder',
  Settings: 'settings',
};

/** Unlike the stock bar, it grows with large text. */
export const TabBar = memo(function TabBar({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const {t} = useWording();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon name={ICONS[name]} ink={ink} size={22} />
            <Text
              size="caption"
              ink={ink}
              bold={selected}
              maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm},
}));

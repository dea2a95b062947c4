import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {inkOf, type Ink, type Tone} from '../../styles/colors';
import {radius} from '../../styles/metrics';

export type IconName = FeatherIconName;

/** An icon with the colour that it is known by. */
export interface Emblem {
  icon: IconName;
  tone: Tone;
}

interface Props {
  name: IconName;
  ink?: Ink;
  size?: number;
}

export function Icon({name, ink = 'muted', size = 20}: Props) {
  const color = inkOf(usePalette(), ink);
  return <Feather name={name} size={size} color={color} aria-hidden />;
}

export function IconDisc({icon, tone, size = 40}: Emblem & {size?: number}) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} ink={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

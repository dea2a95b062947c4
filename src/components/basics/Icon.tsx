import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Ink, Tone} from '../../styles/colors';
import {radius} from '../../styles/metrics';
import {useInks, useTints} from './colorStyles';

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
  /** Lines it up with the first line of a paragraph beside it, at any text size. */
  leadsText?: boolean;
}

export const Icon = memo(function Icon({
  name,
  ink = 'muted',
  size = 20,
  leadsText,
}: Props) {
  const inks = useInks();
  return (
    <Feather
      name={name}
      size={size}
      allowFontScaling={leadsText}
      style={[inks[ink], leadsText && styles.leading]}
      aria-hidden
    />
  );
});

export function IconDisc({icon, tone, size = 40}: Emblem & {size?: number}) {
  const tints = useTints();
  return (
    <View style={[styles.disc, tints[tone], {width: size, height: size}]}>
      <Icon name={icon} ink={tone} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  leading: {paddingTop: 2},
  disc: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

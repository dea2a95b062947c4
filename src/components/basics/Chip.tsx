import {StyleSheet, View} from 'react-native';
import type {Tone} from '../../styles/colors';
import {radius, space} from '../../styles/metrics';
import {useTints} from './colorStyles';
import {Text} from './Text';

export interface ChipProps {
  label: string;
  tone: Tone;
}

export function Chip({label, tone}: ChipProps) {
  const tints = useTints();
  return (
    <View style={[styles.chip, tints[tone]]}>
      <Text size="caption" ink={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 1,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
});

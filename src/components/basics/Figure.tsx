import {StyleSheet} from 'react-native';
import {Inline} from './Stack';
import {Text} from './Text';

interface Props {
  figure: string;
  unit: string;
  size: 'count' | 'figure';
}

/** Large numerals and their unit, on a summary card. */
export function Figure({figure, unit, size}: Props) {
  return (
    <Inline wrap style={styles.figure}>
      <Text
        size={size === 'count' && !unit ? 'word' : size}
        ink="onHeader"
        maxFontSizeMultiplier={1.2}>
        {figure}
      </Text>
      <Text size={size === 'count' ? 'large' : 'small'} ink="onHeader">
        {unit && ` ${unit}`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'baseline', gap: 0},
});

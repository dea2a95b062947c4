import {StyleSheet} from 'react-native';
import {space} from '../../styles/metrics';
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
      <Text
        size={size === 'count' ? 'large' : 'small'}
        ink="onHeader"
        style={styles.unit}>
        {unit && ` ${unit}`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'baseline', rowGap: 0, columnGap: space.xs},
  // Its leading space hangs outside when it wraps to a line of its own.
  unit: {marginLeft: -space.xs},
});

import {View} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import type {Progress} from '../../domain/progress';
import {fixedColors} from '../../styles/colors';
import {radius} from '../../styles/metrics';

/** Always stands beside the same figures in words, so screen readers skip it. */
export function ProgressBar({
  done,
  total,
  onHeader,
}: Progress & {onHeader?: boolean}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, onHeader && styles.headerTrack]}>
      <View
        style={[
          styles.fill,
          onHeader && styles.headerFill,
          {width: `${total && (done / total) * 100}%`},
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {height: 8, borderRadius: radius.pill, backgroundColor: palette.line},
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: fixedColors.positive,
  },
  headerTrack: {backgroundColor: fixedColors.headerLine},
  headerFill: {backgroundColor: fixedColors.headerProgress},
}));

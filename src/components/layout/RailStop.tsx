import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import {radius, space} from '../../styles/metrics';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';

const INKS = {
  done: 'green',
  current: 'onAccent',
  risk: 'red',
  ahead: 'grey',
} as const;

export type StopState = keyof typeof INKS;

interface Props {
  label: string;
  state: StopState;
  last: boolean;
  children: ReactNode;
}

/** A numbered stop on a vertical line, beside its card. */
export function RailStop({label, state, last, children}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stop}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.marker, styles[state]]}>
          {state === 'done' ? (
            <Icon name="check" ink={INKS.done} size={16} />
          ) : (
            <Text
              size="small"
              ink={INKS[state]}
              bold
              maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          )}
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !last && styles.spaced]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  stop: {flexDirection: 'row', gap: space.md},
  rail: {alignItems: 'center', top: space.md},
  marker: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: {backgroundColor: palette.tones.green.tint},
  current: {backgroundColor: palette.accent},
  risk: {backgroundColor: palette.tones.red.tint},
  ahead: {backgroundColor: palette.tones.grey.tint},
  line: {flex: 1, width: 2, backgroundColor: palette.line},
  content: {flex: 1},
  spaced: {paddingBottom: space.sm},
}));

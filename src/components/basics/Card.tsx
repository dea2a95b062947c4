import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../contexts/ThemeContext';
import {fixedColors} from '../../styles/colors';
import {radius, space} from '../../styles/metrics';
import {Touchable, type TouchableProps} from './Touchable';

const OUTLINE = 2;

export function Card({
  highlighted,
  style,
  ...rest
}: TouchableProps & {highlighted?: boolean}) {
  const styles = useStyles();
  const look = [
    styles.card,
    styles.padded,
    highlighted && styles.highlighted,
    style,
  ];
  return rest.onPress ? (
    <Touchable style={look} {...rest} />
  ) : (
    <View style={look}>{rest.children}</View>
  );
}

/** One card of rows. Each draws the line above it, and the first is clipped. */
export function CardGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return <View style={[styles.card, styles.group]}>{children}</View>;
}

export const useRowLine = () => useStyles().line;

const useStyles = themedStyles(palette => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: radius.card,
    boxShadow: fixedColors.cardShadow,
  },
  padded: {
    padding: space.lg - OUTLINE,
    gap: space.sm,
    borderWidth: OUTLINE,
    borderColor: palette.card,
  },
  highlighted: {borderColor: palette.accent},
  group: {paddingHorizontal: space.lg, overflow: 'hidden'},
  line: {marginTop: -1, borderTopWidth: 1, borderTopColor: palette.line},
}));

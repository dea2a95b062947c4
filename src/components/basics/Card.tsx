import {Children, isValidElement, type ReactNode} from 'react';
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

/** One card of rows, with a line between each. */
export function CardGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.group]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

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
  group: {paddingHorizontal: space.lg},
  divided: {borderTopWidth: 1, borderTopColor: palette.line},
}));

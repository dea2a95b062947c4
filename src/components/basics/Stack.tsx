import {StyleSheet, View, type ViewProps} from 'react-native';
import {space} from '../../styles/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** Children one under another. */
export function Stack({gap, fill, style, ...rest}: Props) {
  return (
    <View style={[gap && styles[gap], fill && styles.fill, style]} {...rest} />
  );
}

/** Children side by side. */
export function Inline({
  gap = 'md',
  fill,
  wrap,
  style,
  ...rest
}: Props & {wrap?: boolean}) {
  return (
    <View
      style={[
        styles.inline,
        styles[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  fill: {flex: 1},
  xs: {gap: space.xs},
  sm: {gap: space.sm},
  md: {gap: space.md},
  lg: {gap: space.lg},
  gutter: {gap: space.gutter},
  xl: {gap: space.xl},
});

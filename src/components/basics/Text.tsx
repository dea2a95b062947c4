import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {inkOf, type Ink} from '../../styles/colors';
import {fonts, textSizes, type TextSize} from '../../styles/typography';

interface Props extends TextProps {
  size?: TextSize;
  ink?: Ink;
  bold?: boolean;
  centered?: boolean;
}

export function Text({
  size = 'body',
  ink = 'text',
  bold,
  centered,
  style,
  ...rest
}: Props) {
  const color = inkOf(usePalette(), ink);
  return (
    <NativeText
      style={[
        bold ? styles.bold : styles.regular,
        styles[size],
        centered && styles.centered,
        {color},
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...textSizes,
  regular: {fontFamily: fonts.regular, includeFontPadding: false},
  bold: {fontFamily: fonts.bold, includeFontPadding: false},
  centered: {textAlign: 'center'},
});

import {memo} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import type {Ink} from '../../styles/colors';
import {fonts, textSizes, type TextSize} from '../../styles/typography';
import {useInks} from './colorStyles';

interface Props extends TextProps {
  size?: TextSize;
  ink?: Ink;
  bold?: boolean;
  centered?: boolean;
}

export const Text = memo(function Text({
  size = 'body',
  ink = 'text',
  bold,
  centered,
  style,
  ...rest
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      style={[
        bold ? styles.bold : styles.regular,
        styles[size],
        centered && styles.centered,
        inks[ink],
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  ...textSizes,
  regular: {fontFamily: fonts.regular, includeFontPadding: false},
  bold: {fontFamily: fonts.bold, includeFontPadding: false},
  centered: {textAlign: 'center'},
});

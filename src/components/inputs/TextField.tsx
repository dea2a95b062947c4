import {useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {usePalette} from '../../contexts/ThemeContext';
import {lengthOf} from '../../domain/validation/fields';
import {fonts, textSizes} from '../../styles/typography';
import {Text} from '../basics/Text';
import {Field, useInputStyles, type FieldProps} from './Field';

const COUNTER_FROM = 0.8;

interface Props extends FieldProps, Omit<TextInputProps, 'value'> {
  initialText?: string;
  limit?: number;
}

// Uncontrolled, and with no `maxLength`: both disturb kana-to-kanji conversion.
export function TextField({
  label,
  labelHidden,
  help,
  error,
  initialText = '',
  limit = Infinity,
  onChangeText,
  ...input
}: Props) {
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const [defaultValue] = useState(initialText);
  const [length, setLength] = useState(() => lengthOf(initialText));
  return (
    <Field {...{label, labelHidden, help, error}}>
      <TextInput
        aria-label={label}
        defaultValue={defaultValue}
        placeholderTextColor={palette.muted}
        onChangeText={text => {
          setLength(lengthOf(text));
          onChangeText?.(text);
        }}
        style={[
          inputStyles.box,
          styles.text,
          input.multiline && styles.multiline,
          error && inputStyles.invalid,
          {color: palette.text},
        ]}
        {...input}
      />
      {length >= limit * COUNTER_FROM && (
        <Text size="caption" ink="muted" style={styles.counter}>
          {`${length} / ${limit}`}
        </Text>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: {
    fontFamily: fonts.regular,
    fontSize: textSizes.body.fontSize,
    includeFontPadding: false,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
  counter: {textAlign: 'right'},
});

import {Keyboard} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Field, useInputStyles, type FieldProps} from './Field';

interface Props extends FieldProps {
  icon: IconName;
  text: string | null | undefined;
  placeholder: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a dialog. */
export function PickerField({
  icon,
  text,
  placeholder,
  onPress,
  ...field
}: Props) {
  const styles = useInputStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${text ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, field.error && styles.invalid]}>
        <Inline>
          <Icon name={icon} ink="accent" size={18} />
          <Stack fill>
            <Text ink={text ? 'text' : 'muted'}>{text ?? placeholder}</Text>
          </Stack>
          <Icon name="chevron-down" />
        </Inline>
      </Touchable>
    </Field>
  );
}

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform, StyleSheet} from 'react-native';
import {darkPalette, lightPalette} from '../../styles/colors';
import type {DatePicker, InlinePickerProps, PickerRequest} from './DatePicker';
import {toPickerDate, toPickerValue} from './pickerValue';

// No minimum or maximum: native limits have crashed, and the forms validate.
const nativeProps = ({mode, value, onChange}: PickerRequest) => ({
  mode,
  value: toPickerDate(mode, value),
  onValueChange: (_event: unknown, date: Date) =>
    onChange(toPickerValue(mode, date)),
});

function InlinePicker({label, language, dark, ...request}: InlinePickerProps) {
  return (
    <DateTimePicker
      {...nativeProps(request)}
      display={request.mode === 'date' ? 'inline' : 'spinner'}
      accessibilityLabel={label}
      locale={language}
      themeVariant={dark ? 'dark' : 'light'}
      accentColor={(dark ? darkPalette : lightPalette).accent}
      style={styles.picker}
    />
  );
}

function openDialog(request: PickerRequest) {
  DateTimePickerAndroid.open({
    ...nativeProps(request),
    is24Hour: true,
    // Otherwise the library swallows it, and it never reaches the log.
    onError(error) {
      throw error;
    },
  });
}

export const createPhoneDatePicker = (): DatePicker =>
  Platform.OS === 'android'
    ? {kind: 'dialog', open: openDialog}
    : {kind: 'inline', View: InlinePicker};

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});

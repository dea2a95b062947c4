import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createPhoneDatePicker} from '../../src/services/datePicker/phoneDatePicker';

function pickerOn(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPhoneDatePicker();
}

function openDialog(request) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  pickerOn('android').open(request);
  return open.mock.lastCall[0];
}

// Read as UTC, the first or the last minute of a day is another day.
describe.each([
  ['date', '2027-01-07', '2026-04-01', new Date(2026, 3, 1, 0, 0)],
  ['date', '2027-01-07', '2028-02-29', new Date(2028, 1, 29, 23, 59)],
  ['time', '09:00', '00:05', new Date(2027, 0, 7, 0, 5)],
  ['time', '09:00', '20:30', new Date(2027, 0, 7, 20, 30)],
])('changing the %s from %s to %s', (mode, value, expected, picked) => {
  test('inline on iOS', () => {
    const {View} = pickerOn('ios');
    const onChange = jest.fn();
    render(
      <View {...{mode, value, onChange}} label="期限" language="ja" dark />,
    );
    fireEvent(screen.getByLabelText('期限'), 'change', {
      nativeEvent: {timestamp: picked.getTime()},
    });
    expect(onChange.mock.calls).toEqual([[expected]]);
    expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
      mode,
      locale: 'ja',
      themeVariant: 'dark',
    });
  });

  test('in a dialog on Android', () => {
    const onChange = jest.fn();
    const dialog = openDialog({mode, value, onChange});
    dialog.onValueChange({}, picked);
    expect(dialog.mode).toBe(mode);
    expect(onChange.mock.calls).toEqual([[expected]]);
  });
});

test('a day opens at local noon, and a time at that local time', () => {
  expect(openDialog({mode: 'date', value: '2027-03-15'}).value).toEqual(
    new Date(2027, 2, 15, 12),
  );
  const {value} = openDialog({mode: 'time', value: '20:05'});
  expect([value.getHours(), value.getMinutes()]).toEqual([20, 5]);
});

test("the dialog is not given the library's onChange, which also fires on Cancel", () => {
  expect(
    openDialog({mode: 'date', value: '2027-03-15', onChange: jest.fn()}),
  ).not.toHaveProperty('onChange');
});

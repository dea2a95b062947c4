const COMPLETE = {date: /^\d{4}-\d\d-\d\d$/, time: /^\d\d:\d\d$/};

/** Drive it with `fireEvent.changeText`. Like a phone's, it reports whole values. */
export function TextPicker({mode, label, value, onChange}) {
  // Required late, so that the store's tests can run without React Native.
  const {TextInput} = require('react-native');
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={text => COMPLETE[mode].test(text) && onChange(text)}
    />
  );
}

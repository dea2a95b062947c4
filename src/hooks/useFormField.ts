import {useFormikContext} from 'formik';
import type {ErrorKey} from '../i18n/wording';

/** Returns a function that gives an input its value, error and handler. */
export function useFormField<Values>() {
  const {values, errors, touched, setFieldValue} = useFormikContext<Values>();
  return <Name extends keyof Values & string>(name: Name) => ({
    value: values[name],
    // A missing answer is no error until the user tries to move on.
    error: (touched[name] || values[name] ? errors[name] : undefined) as
      ErrorKey | undefined,
    onChange: (value: Values[Name]) => setFieldValue(name, value),
  });
}

import {validateYupSchema, yupToFormErrors, type FormikValues} from 'formik';
import type {Schema} from 'yup';
import {useToday} from './useStore';

/** Formik's `validate` for a schema whose rules need to know today. */
export function useFormRules(schema: Schema) {
  const today = useToday();
  return (values: FormikValues) =>
    validateYupSchema(values, schema, false, {today}).then(
      () => ({}),
      yupToFormErrors,
    );
}

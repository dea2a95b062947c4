import {useFormikContext} from 'formik';
import {factsFrom, type ProfileAnswers} from '../../domain/profileAnswers';
import {useFormField} from '../../hooks/useFormField';

export function useAnswers() {
  const {values, setValues} = useFormikContext<ProfileAnswers>();
  return {
    answers: values,
    home: factsFrom(values),
    field: useFormField<ProfileAnswers>(),
    /** For answers that are linked, and so change together. */
    change: (changes: Partial<ProfileAnswers>) =>
      setValues({...values, ...changes}),
  };
}

import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, type ReactNode} from 'react';
import {useWording} from '../../hooks/useStore';
import {Button} from '../basics/Button';
import {FormProblem} from '../inputs/FormProblem';
import {LeaveGuard} from './LeaveGuard';
import {Screen} from './Screen';

/** The Formik status that closes a `FormScreen`. */
export const SAVED = 'saved';

interface Props {
  title: string;
  children: ReactNode;
}

/** A screen around a Formik form, with Save and a guard on leaving. */
export function FormScreen({title, children}: Props) {
  const {t} = useWording();
  const navigation = useNavigation();
  const form = useFormikContext();
  const saved = form.status === SAVED;

  useEffect(() => {
    if (saved) {
      navigation.goBack();
    }
  }, [saved, navigation]);

  return (
    <Screen
      title={title}
      footer={
        <>
          <FormProblem />
          <Button
            label={t('common.save')}
            disabled={form.isSubmitting || saved}
            onPress={form.submitForm}
          />
        </>
      }>
      {children}
      <LeaveGuard unsaved={form.dirty && !saved} />
    </Screen>
  );
}

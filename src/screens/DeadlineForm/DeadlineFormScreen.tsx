import {Formik, type FormikHelpers} from 'formik';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {Notice} from '../../components/basics/Notice';
import {FormScreen, SAVED} from '../../components/layout/FormScreen';
import {Screen} from '../../components/layout/Screen';
import {
  countCustom,
  CUSTOM_ID_PREFIX,
  DEFAULT_CUSTOM,
  ownDate,
} from '../../domain/household';
import {cleanText, LIMITS} from '../../domain/validation/fields';
import {customDeadlineForm} from '../../domain/validation/forms';
import {useHomeSelector, useSaveEntry, useWording} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectEntries} from '../../store/selectors';
import {DeadlineFields, type DeadlineValues} from './DeadlineFields';
import {DeleteDeadline} from './DeleteDeadline';

export function DeadlineFormScreen({route}: ScreenProps<'DeadlineForm'>) {
  const {id: editedId, hint, ...prefill} = route.params;
  const {t} = useWording();
  const procedures = useHomeSelector(selectEntries);
  const [id] = useState(() => editedId ?? CUSTOM_ID_PREFIX + uuid());
  const [full] = useState(
    () => !editedId && countCustom({procedures}) >= LIMITS.customDeadlines,
  );
  const saveEntry = useSaveEntry(id);
  const entry = procedures[id];
  const screenTitle = t(editedId ? 'custom.edit' : 'custom.add');

  async function submit(
    {title, dueDate, note, ...rest}: DeadlineValues,
    {setStatus}: FormikHelpers<DeadlineValues>,
  ) {
    const saved =
      dueDate &&
      (await saveEntry({
        custom: {...rest, title: cleanText(title), dueDate},
        note: cleanText(note),
        // An old override would hide the new date.
        ...(dueDate !== entry?.custom?.dueDate && ownDate(null)),
      }));
    if (saved) {
      setStatus(SAVED);
    }
  }

  if (full) {
    return (
      <Screen title={screenTitle}>
        <Notice text={t('errors.tooManyDeadlines', LIMITS)} />
      </Screen>
    );
  }
  return (
    <Formik<DeadlineValues>
      initialValues={{
        title: '',
        dueDate: null,
        note: entry?.note ?? '',
        ...DEFAULT_CUSTOM,
        ...prefill,
        ...entry?.custom,
      }}
      validationSchema={customDeadlineForm}
      onSubmit={submit}>
      <FormScreen title={screenTitle}>
        {hint !== undefined && <Notice tone="blue" icon="info" text={hint} />}
        <DeadlineFields />
        {editedId !== undefined && <DeleteDeadline id={editedId} />}
      </FormScreen>
    </Formik>
  );
}

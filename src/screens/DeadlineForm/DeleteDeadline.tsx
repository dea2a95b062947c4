import {StackActions, useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect, useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/layout/ConfirmSheet';
import {useSave, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';

const FORM_AND_DETAIL = 2;

export function DeleteDeadline({id}: {id: string}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const save = useSave();
  const {resetForm} = useFormikContext();
  const [stage, setStage] = useState<'idle' | 'asking' | 'deleted'>('idle');

  useEffect(() => {
    if (stage === 'deleted') {
      navigation.dispatch(StackActions.pop(FORM_AND_DETAIL));
    }
  }, [stage, navigation]);

  async function remove() {
    if (await save(edits.deleteCustom(id))) {
      // Nothing is left to ask about on the way out.
      resetForm();
      setStage('deleted');
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('custom.delete')}
        onPress={() => setStage('asking')}
      />
      {stage === 'asking' && (
        <ConfirmSheet
          title={t('custom.deleteTitle')}
          text={t('custom.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setStage('idle')}
        />
      )}
    </>
  );
}

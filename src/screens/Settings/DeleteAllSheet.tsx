import {useState} from 'react';
import {TextField} from '../../components/inputs/TextField';
import {ConfirmSheet} from '../../components/layout/ConfirmSheet';
import {confirmsDeletion} from '../../domain/validation/fields';
import {useAppDispatch, useWording} from '../../hooks/useStore';
import {deleteEverything} from '../../store/saving';

export function DeleteAllSheet({onClose}: {onClose(): void}) {
  const {t} = useWording();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  return (
    <ConfirmSheet
      title={t('deleteAll.title')}
      text={t('deleteAll.text')}
      confirmLabel={t('deleteAll.confirm')}
      disabled={!confirmsDeletion(typed)}
      onConfirm={() => dispatch(deleteEverything())}
      onClose={onClose}>
      <TextField label={t('deleteAll.prompt')} onChangeText={setTyped} />
    </ConfirmSheet>
  );
}

import {useFormikContext} from 'formik';
import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ConfirmSheet} from '../../components/layout/ConfirmSheet';
import {SAVED} from '../../components/layout/FormScreen';
import {useSave, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';

export function DeleteDeadline({id}: {id: string}) {
  const {t} = useWording();
  const save = useSave();
  const {setStatus} = useFormikContext();
  const [asking, setAsking] = useState(false);

  async function remove() {
    if (await save(edits.deleteCustom(id))) {
      setAsking(false);
      setStatus(SAVED);
    }
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-2"
        label={t('custom.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('custom.deleteTitle')}
          text={t('custom.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {ConfirmSheet} from '../../components/layout/ConfirmSheet';
import {closingWords} from '../../components/procedures/closingWords';
import type {Day} from '../../data/vocabulary';
import type {Status} from '../../domain/household';
import {declaresGift} from '../../domain/procedures/guidance';
import {isOpen, type Procedure} from '../../domain/procedures/procedure';
import {useSaveEntry, useWording} from '../../hooks/useStore';
import {SubmitSheet} from './SubmitSheet';

interface Props {
  procedure: Procedure;
  onChanged(): void;
}

export function StatusActions({procedure, onChanged}: Props) {
  const {t} = useWording();
  const saveEntry = useSaveEntry(procedure.id);
  const [asking, setAsking] = useState<Status | null>(null);
  const close = () => setAsking(null);

  async function setStatus(status: Status, submittedAt: Day | null = null) {
    if (await saveEntry({status, submittedAt})) {
      close();
      onChanged();
    }
  }

  if (!isOpen(procedure)) {
    return (
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('detail.reopen')}
        onPress={() => setStatus('open')}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('status.notNeeded')}
          onPress={() =>
            declaresGift(procedure)
              ? setAsking('notNeeded')
              : setStatus('notNeeded')
          }
        />
        <Button
          label={t(closingWords(procedure).action)}
          onPress={() => setAsking('submitted')}
        />
      </ButtonRow>
      {asking === 'submitted' && (
        <SubmitSheet
          procedure={procedure}
          onSubmit={day => setStatus('submitted', day)}
          onClose={close}
        />
      )}
      {asking === 'notNeeded' && (
        <ConfirmSheet
          title={t('gift.zeroTax')}
          text={t('gift.zeroTaxWarning')}
          confirmLabel={t('gift.notNeededAnyway')}
          onConfirm={() => setStatus('notNeeded')}
          onClose={close}
        />
      )}
    </>
  );
}

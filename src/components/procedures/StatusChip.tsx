import {isOpen, type Procedure} from '../../domain/procedures/procedure';
import {usePapers} from '../../hooks/usePapers';
import {useWording} from '../../hooks/useStore';
import {Chip} from '../basics/Chip';
import {statusWord} from './closingWords';

export function StatusChip({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const papers = usePapers(procedure).progress;
  return isOpen(procedure) && papers.done > 0 ? (
    <Chip tone="amber" label={t('status.preparing', {...papers})} />
  ) : (
    <Chip
      tone={procedure.status === 'submitted' ? 'green' : 'grey'}
      label={t(statusWord(procedure))}
    />
  );
}

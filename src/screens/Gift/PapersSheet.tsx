import {ProgressBar} from '../../components/basics/ProgressBar';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {Sheet} from '../../components/layout/Sheet';
import {PaperList} from '../../components/procedures/PaperList';
import type {Procedure} from '../../domain/procedures/procedure';
import {usePapers} from '../../hooks/usePapers';
import {useWording} from '../../hooks/useStore';

interface Props {
  declaration: Procedure;
  onClose(): void;
}

export function PapersSheet({declaration, onClose}: Props) {
  const {t} = useWording();
  const {papers, progress} = usePapers(declaration);
  return (
    <Sheet
      title={t('gift.step.papers')}
      onClose={onClose}
      pinned={
        <Stack gap="sm">
          <Text size="small" ink="muted">
            {t('gift.papersReady', {...progress})}
          </Text>
          <ProgressBar {...progress} />
        </Stack>
      }>
      <PaperList procedureId={declaration.id} papers={papers} />
    </Sheet>
  );
}

import {memo} from 'react';
import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Section} from '../../components/layout/Section';
import {PaperList} from '../../components/procedures/PaperList';
import {SourceList} from '../../components/procedures/SourceList';
import type {Template} from '../../data/types';
import type {Procedure} from '../../domain/procedures/procedure';
import {usePapers} from '../../hooks/usePapers';
import {useWording} from '../../hooks/useStore';

interface Props {
  template: Template;
}

export function Papers({procedure}: {procedure: Procedure}) {
  const {t} = useWording();
  const {papers, progress} = usePapers(procedure);
  return (
    papers.length > 0 && (
      <Section title={t('detail.bring')} badge={t('count.of', {...progress})}>
        <PaperList procedureId={procedure.id} papers={papers} />
      </Section>
    )
  );
}

export const SmallPrint = memo(function SmallPrint({template}: Props) {
  const {t, language} = useWording();
  return (
    <CardGroup>
      <Disclosure title={t('detail.ifLate')}>
        {template.ifLate[language]}
      </Disclosure>
      <Disclosure title={t('detail.basis')}>
        <SourceList sources={template.sources} />
      </Disclosure>
    </CardGroup>
  );
});

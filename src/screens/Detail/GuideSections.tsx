import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Icon} from '../../components/basics/Icon';
import {Row} from '../../components/basics/Row';
import {Section} from '../../components/layout/Section';
import {PaperList} from '../../components/procedures/PaperList';
import {SourceList} from '../../components/procedures/SourceList';
import type {Template} from '../../data/types';
import {fitted} from '../../domain/facts';
import type {Procedure} from '../../domain/procedures/procedure';
import {usePapers} from '../../hooks/usePapers';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectFacts} from '../../store/selectors';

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

export const FollowUps = memo(function FollowUps({template}: Props) {
  const {t, language} = useWording();
  const navigation = useNavigation();
  const followUps = fitted(template.followUps, useHomeSelector(selectFacts));
  return (
    followUps.length > 0 && (
      <Section title={t('detail.followUps')}>
        <CardGroup>
          {followUps.map(({title, hint, category}) => (
            <Row
              key={title.en}
              title={title[language]}
              leading={<Icon name="plus-circle" ink="accent" />}
              onPress={() =>
                navigation.navigate('DeadlineForm', {
                  title: title[language],
                  hint: hint[language],
                  category,
                })
              }
            />
          ))}
        </CardGroup>
      </Section>
    )
  );
});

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

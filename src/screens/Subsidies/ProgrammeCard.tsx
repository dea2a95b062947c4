import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Bullet} from '../../components/basics/Bullet';
import {Button} from '../../components/basics/Button';
import {CardGroup, useRowLine} from '../../components/basics/Card';
import {Chip} from '../../components/basics/Chip';
import {Disclosure} from '../../components/basics/Disclosure';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {chevron, Row, RowContent} from '../../components/basics/Row';
import {Inline, Stack} from '../../components/basics/Stack';
import {SwitchRow} from '../../components/inputs/Toggles';
import {ConfirmSheet} from '../../components/layout/ConfirmSheet';
import {dateLine} from '../../components/procedures/dateLine';
import {CATEGORY_EMBLEMS} from '../../components/procedures/emblems';
import {StatusChip} from '../../components/procedures/StatusChip';
import type {Programme} from '../../data/types';
import {isOverdue, type Procedure} from '../../domain/procedures/procedure';
import {closedProgress} from '../../domain/progress';
import {useCertificate} from '../../hooks/useCertificate';
import {useSave, useToday, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';
import {space} from '../../styles/metrics';
import {useApplicationNotes} from './useApplicationNotes';

function StepRow({step}: {step: Procedure}) {
  const wording = useWording();
  const {t, language} = wording;
  const navigation = useNavigation();
  const today = useToday();
  const template = step.guideline?.template;
  return (
    <Row
      title={template?.title[language] ?? step.title}
      details={[dateLine(step, today, wording), template?.office[language]]}
      trailing={
        <Inline gap="xs">
          {isOverdue(step, today) ? (
            <Chip tone="red" label={t('groups.overdue')} />
          ) : (
            <StatusChip procedure={step} />
          )}
          {chevron}
        </Inline>
      }
      onPress={() => navigation.navigate('Detail', {id: step.id})}
    />
  );
}

interface Props {
  programme: Programme;
  steps: Procedure[];
}

export function ProgrammeCard({programme, steps}: Props) {
  const {t, language, counterName} = useWording();
  const line = useRowLine();
  const save = useSave();
  const notesOn = useApplicationNotes();
  const decision = useCertificate('subsidyDecision');
  const [removing, setRemoving] = useState(false);
  const progress = closedProgress(steps);
  return (
    <>
      <CardGroup>
        <Stack gap="md" style={styles.heading}>
          <RowContent
            bold
            emblem={CATEGORY_EMBLEMS.subsidy}
            title={programme.name[language]}
            details={[
              counterName(programme.name),
              t('count.steps', {...progress}),
            ]}
          />
          <ProgressBar {...progress} />
          <Bullet icon="clock" ink="muted" text={notesOn(programme).budget} />
        </Stack>
        {steps.map(step => (
          <StepRow key={step.id} step={step} />
        ))}
        <SwitchRow
          title={t('subsidies.decisionStored')}
          value={decision.stored}
          onChange={stored => decision.change({stored})}
        />
        <Disclosure title={t('subsidies.restriction')}>
          {programme.restriction[language]}
        </Disclosure>
        <Button
          variant="link"
          ink="red"
          icon="minus-circle"
          label={t('subsidies.remove')}
          onPress={() => setRemoving(true)}
          style={line}
        />
      </CardGroup>
      {removing && (
        <ConfirmSheet
          title={t('subsidies.removeTitle', {name: programme.name[language]})}
          text={t('subsidies.removeText')}
          confirmLabel={t('subsidies.removeConfirm')}
          onConfirm={() => save(edits.removeProgramme(programme.id))}
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingVertical: space.lg},
});

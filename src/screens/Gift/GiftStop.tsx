import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Card} from '../../components/basics/Card';
import {Chip} from '../../components/basics/Chip';
import {Icon} from '../../components/basics/Icon';
import {RowContent} from '../../components/basics/Row';
import {Inline, Stack} from '../../components/basics/Stack';
import {Touchable} from '../../components/basics/Touchable';
import {RailStop} from '../../components/layout/RailStop';
import type {GiftPath, GiftStep} from '../../domain/giftPath';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';
import {stepChip, stepLines} from './describeStep';
import {MovedInQuestion} from './MovedInQuestion';
import {PapersSheet} from './PapersSheet';

interface Props {
  path: GiftPath;
  step: GiftStep;
  number: number;
}

export function GiftStop({path, step, number}: Props) {
  const wording = useWording();
  const navigation = useNavigation();
  const today = useToday();
  const profile = useHomeSelector(selectProfile);
  const [gathering, setGathering] = useState(false);
  const {name, state, procedure} = step;
  const current = step === path.current;
  const listsPapers = name === 'papers';
  const settled = state === 'done';
  const opens = procedure !== undefined || listsPapers;
  const chip = <Chip {...stepChip(step, path, today, wording)} />;
  const leadsOn = opens ? 'chevron-right' : 'edit-2';
  const markers = {
    done: 'done',
    atRisk: 'risk',
    onCourse: current ? 'current' : 'ahead',
  } as const;

  function open() {
    if (listsPapers) {
      setGathering(true);
    } else if (procedure) {
      navigation.navigate('Detail', {id: procedure.id});
    } else {
      navigation.navigate('EditProfile');
    }
  }

  const summary = (
    <Stack gap="sm">
      <RowContent
        bold={current}
        title={wording.t(`gift.step.${name}`)}
        details={stepLines(step, profile, today, wording)}
        trailing={settled ? chip : <Icon name={leadsOn} />}
      />
      {!settled && <Inline>{chip}</Inline>}
    </Stack>
  );

  return (
    <RailStop
      label={String(number)}
      state={markers[state]}
      last={number === path.steps.length}>
      <Card highlighted={current}>
        {settled && !opens ? (
          summary
        ) : (
          <Touchable onPress={open}>{summary}</Touchable>
        )}
        {name === 'moveIn' && path.asksMovedIn && procedure && (
          <MovedInQuestion procedureId={procedure.id} />
        )}
      </Card>
      {gathering && (
        <PapersSheet
          declaration={path.declaration}
          onClose={() => setGathering(false)}
        />
      )}
    </RailStop>
  );
}

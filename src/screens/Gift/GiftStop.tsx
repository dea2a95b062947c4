import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Card} from '../../components/basics/Card';
import {Chip} from '../../components/basics/Chip';
import {Icon} from '../../components/basics/Icon';
import {RowContent} from '../../components/basics/Row';
import {Inline, Stack} from '../../components/basics/Stack';
import {Touchable} from '../../components/basics/Touchable';
import {RailStop} from '../../components/layout/RailStop';
import {PaperRow} from '../../components/procedures/PaperRow';
import type {GiftPath, GiftStep} from '../../domain/giftPath';
import {usePapers} from '../../hooks/usePapers';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectProfile} from '../../store/selectors';
import {stepChip, stepLines} from './describeStep';
import {MovedInQuestion} from './MovedInQuestion';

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
  const {papers} = usePapers(path.declaration);
  const [expanded, setExpanded] = useState(false);
  const {name, state, procedure} = step;
  const current = step === path.current;
  const listsPapers = name === 'papers';
  const settled = state === 'done' && !listsPapers;
  const chip = <Chip {...stepChip(step, path, today, wording)} />;
  const folded = expanded ? 'chevron-up' : 'chevron-down';
  const leadsOn = procedure ? 'chevron-right' : 'edit-2';
  const markers = {
    done: 'done',
    atRisk: 'risk',
    onCourse: current ? 'current' : 'ahead',
  } as const;

  function open() {
    if (listsPapers) {
      setExpanded(!expanded);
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
        trailing={
          settled ? chip : <Icon name={listsPapers ? folded : leadsOn} />
        }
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
        {settled && !procedure ? (
          summary
        ) : (
          <Touchable
            aria-expanded={listsPapers ? expanded : undefined}
            onPress={open}>
            {summary}
          </Touchable>
        )}
        {expanded && (
          <Stack>
            {papers.map(paper => (
              <PaperRow
                key={paper.key}
                procedureId={path.declaration.id}
                paper={paper}
              />
            ))}
          </Stack>
        )}
        {name === 'moveIn' && path.asksMovedIn && procedure && (
          <MovedInQuestion procedureId={procedure.id} />
        )}
      </Card>
    </RailStop>
  );
}

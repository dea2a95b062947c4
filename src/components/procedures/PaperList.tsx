import {memo} from 'react';
import type {Paper} from '../../data/types';
import {useHomeSelector, useSave, useWording} from '../../hooks/useStore';
import {edits} from '../../store/edits';
import {selectTicks} from '../../store/selectors';
import {CardGroup} from '../basics/Card';
import {CheckRow} from '../inputs/Toggles';

interface Props {
  procedureId: string;
  paper: Paper;
  ticked: boolean;
}

const PaperRow = memo(function PaperRow({
  procedureId: id,
  paper,
  ticked,
}: Props) {
  const {language, counterName} = useWording();
  const save = useSave();
  const {key, label, hint} = paper;
  return (
    <CheckRow
      title={label[language]}
      details={[counterName(label), hint?.[language]]}
      value={ticked}
      onChange={() => save(edits.togglePaper({id, key}))}
    />
  );
});

export function PaperList({
  procedureId,
  papers,
}: {
  procedureId: string;
  papers: Paper[];
}) {
  const ticks = useHomeSelector(state => selectTicks(state)[procedureId]) ?? [];
  return (
    <CardGroup>
      {papers.map(paper => (
        <PaperRow
          key={paper.key}
          procedureId={procedureId}
          paper={paper}
          ticked={ticks.includes(paper.key)}
        />
      ))}
    </CardGroup>
  );
}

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
}

const PaperRow = memo(function PaperRow({procedureId: id, paper}: Props) {
  const {language, counterName} = useWording();
  const save = useSave();
  const {key, label, hint} = paper;
  const ticked = useHomeSelector(
    state => selectTicks(state)[id]?.includes(key) ?? false,
  );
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
  return (
    <CardGroup>
      {papers.map(paper => (
        <PaperRow key={paper.key} procedureId={procedureId} paper={paper} />
      ))}
    </CardGroup>
  );
}

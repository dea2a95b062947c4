import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {DateField} from '../../components/inputs/DateField';
import {Sheet} from '../../components/layout/Sheet';
import {closingWords} from '../../components/procedures/closingWords';
import type {Day} from '../../data/vocabulary';
import type {Procedure} from '../../domain/procedures/procedure';
import {submissionProblem} from '../../domain/validation/forms';
import {useToday, useWording} from '../../hooks/useStore';

interface Props {
  procedure: Procedure;
  onSubmit(day: Day): void;
  onClose(): void;
}

export function SubmitSheet({procedure, onSubmit, onClose}: Props) {
  const {t} = useWording();
  const today = useToday();
  const [day, setDay] = useState(today);
  const words = closingWords(procedure);
  const error = submissionProblem(day, today);
  return (
    <Sheet
      title={t(words.action)}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={error !== undefined}
          onPress={() => onSubmit(day)}
        />
      }>
      <DateField
        label={t(words.date)}
        value={day}
        error={error}
        onChange={setDay}
      />
    </Sheet>
  );
}

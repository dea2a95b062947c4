import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {DateField} from '../../components/inputs/DateField';
import {Sheet} from '../../components/layout/Sheet';
import type {Day} from '../../data/vocabulary';
import {submissionProblem} from '../../domain/validation/forms';
import {useToday, useWording} from '../../hooks/useStore';

interface Props {
  onSubmit(day: Day): void;
  onClose(): void;
}

export function SubmitSheet({onSubmit, onClose}: Props) {
  const {t} = useWording();
  const today = useToday();
  const [day, setDay] = useState(today);
  const error = submissionProblem(day, today);
  return (
    <Sheet
      title={t('detail.markSubmitted')}
      onClose={onClose}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          disabled={error !== undefined}
          onPress={() => onSubmit(day)}
        />
      }>
      <DateField
        label={t('detail.submissionDate')}
        value={day}
        error={error}
        onChange={setDay}
      />
    </Sheet>
  );
}

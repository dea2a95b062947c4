import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/basics/Card';
import {Chip} from '../../components/basics/Chip';
import {RowContent} from '../../components/basics/Row';
import {Inline} from '../../components/basics/Stack';
import {DateField} from '../../components/inputs/DateField';
import {statusWord} from '../../components/procedures/closingWords';
import {OfferedDate} from '../../components/procedures/OfferedDate';
import {ownDate, type Entry} from '../../domain/household';
import type {Guideline} from '../../domain/procedures/procedure';
import {useWording} from '../../hooks/useStore';

interface Props {
  guideline: Guideline;
  entry: Entry;
  onChange(change: Partial<Entry>): void;
}

export const isAnswered = (entry: Entry) =>
  entry.status !== 'open' || entry.userOverrideDate !== null;

function Answer({guideline, entry, onChange}: Props) {
  const {t, fullDay} = useWording();
  const {status, userOverrideDate: date} = entry;
  return (
    <Inline gap="sm">
      <Inline gap="xs" fill wrap>
        {date !== null && <Chip tone="indigo" label={fullDay(date)} />}
        {status !== 'open' && (
          <Chip tone="green" label={t(statusWord({guideline, status}))} />
        )}
        {status === 'open' && entry.unconfirmed && (
          <Chip tone="amber" label={t('offer.unconfirmed')} />
        )}
      </Inline>
      <Button
        variant="link"
        label={t('common.change')}
        onPress={() =>
          onChange({...ownDate(null), status: 'open', submittedAt: null})
        }
      />
    </Inline>
  );
}

function Question({guideline: {step, template}, onChange}: Props) {
  const {t, language} = useWording();
  const [ownDateWanted, setOwnDateWanted] = useState(false);
  if (step?.offer && !ownDateWanted) {
    return (
      <>
        <OfferedDate offer={step.offer} onAccept={onChange} />
        <Button
          variant="link"
          icon="calendar"
          label={t('offer.other')}
          onPress={() => setOwnDateWanted(true)}
        />
      </>
    );
  }
  return (
    <DateField
      label={t('detail.deadline')}
      help={template.dateHelp?.[language]}
      value={null}
      onChange={day => onChange(ownDate(day))}
    />
  );
}

export function StepSetup(props: Props) {
  const {t, language} = useWording();
  const {guideline, entry} = props;
  const {title, whenAndWhere} = guideline.template;
  const answered = isAnswered(entry);
  // A step with a set date asks this by itself, once the date is past.
  const hasSetDate =
    guideline.step?.offer && guideline.step.offer.kind !== 'counted';
  return (
    <Card>
      <RowContent
        bold
        title={title[language]}
        details={[whenAndWhere[language]]}
      />
      {answered ? (
        <Answer {...props} />
      ) : (
        !guideline.step?.openEnded && <Question {...props} />
      )}
      {!answered && !hasSetDate && (
        <Button
          variant="link"
          icon="check"
          label={t('offer.markDone')}
          onPress={() => props.onChange({status: 'submitted'})}
        />
      )}
    </Card>
  );
}

import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {ButtonRow} from '../../components/basics/ButtonRow';
import {CardGroup} from '../../components/basics/Card';
import {Notice} from '../../components/basics/Notice';
import {Text} from '../../components/basics/Text';
import {DateField} from '../../components/inputs/DateField';
import {CheckRow} from '../../components/inputs/Toggles';
import {Sheet} from '../../components/layout/Sheet';
import {HandoverChoices} from '../../components/procedures/HandoverChoices';
import {OfferedDate} from '../../components/procedures/OfferedDate';
import type {Day} from '../../data/vocabulary';
import {ownDate, type Entry} from '../../domain/household';
import {
  doubtsAbout,
  laterYearEnds,
  likelyDay,
  sameDayInLaterYears,
} from '../../domain/procedures/dateChoices';
import {needsDate, type Procedure} from '../../domain/procedures/procedure';
import {
  useHomeSelector,
  useSave,
  useToday,
  useWording,
} from '../../hooks/useStore';
import {edits, type EntryChanges} from '../../store/edits';
import {selectProcedures, selectProfile} from '../../store/selectors';

interface Props {
  procedure: Procedure;
  onClose(): void;
}

export function EditDateSheet({procedure, onClose}: Props) {
  const {t, language, fullDay} = useWording();
  const save = useSave();
  const today = useToday();
  const {handoverDate} = useHomeSelector(selectProfile);
  const procedures = useHomeSelector(selectProcedures);
  const {id, templateKey, guideline, standardDate, effectiveDueDate} =
    procedure;
  const [date, setDate] = useState(effectiveDueDate);
  // On unless it would replace a date, as an undated year gets no reminder.
  const [laterYearsToo, setLaterYearsToo] = useState(() =>
    laterYearEnds(procedures, procedure).every(needsDate),
  );
  const help = guideline?.template.dateHelp;
  const offer = guideline?.step?.offer;

  async function apply(change: Partial<Entry>, others?: EntryChanges) {
    if (await save(edits.changeEntries({...others, [id]: change}))) {
      onClose();
    }
  }

  const saveDate = (day: Day) =>
    apply(
      // Saving the date that already stands must not pin it, or confirm it.
      day === effectiveDueDate ? {} : ownDate(day),
      laterYearsToo ? sameDayInLaterYears(procedures, procedure, day) : {},
    );

  return (
    <Sheet
      title={t('editDate.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {procedure.userOverrideDate !== null && (
            <Button
              variant="secondary"
              label={t(
                guideline && standardDate ? 'editDate.reset' : 'editDate.clear',
              )}
              onPress={() => apply(ownDate(null))}
            />
          )}
          <Button
            label={t('common.save')}
            disabled={!date}
            onPress={() => date && saveDate(date)}
          />
        </ButtonRow>
      }>
      <Text ink="muted">
        {help && !standardDate ? help[language] : t('editDate.help')}
      </Text>
      {!standardDate &&
        (templateKey === 'acquisitionTax' || templateKey === 'insurance') && (
          <HandoverChoices
            kind={templateKey}
            handoverDate={handoverDate}
            value={date}
            onChange={day =>
              doubtsAbout(procedure, day, today).includes('expired')
                ? setDate(day)
                : saveDate(day)
            }
          />
        )}
      {offer && <OfferedDate offer={offer} onAccept={apply} />}
      <DateField
        label={t('detail.deadline')}
        value={date}
        startAt={likelyDay(procedure)}
        onChange={setDate}
      />
      {date !== null &&
        doubtsAbout(procedure, date, today).map(doubt => (
          <Notice
            key={doubt}
            text={t(`editDate.${doubt}`, {
              date: standardDate && fullDay(standardDate),
              year: guideline?.taxYear,
            })}
          />
        ))}
      {templateKey === 'yearEnd' && (
        <CardGroup>
          <CheckRow
            title={t('editDate.laterYears')}
            details={[t('editDate.laterYearsHelp')]}
            value={laterYearsToo}
            onChange={setLaterYearsToo}
          />
        </CardGroup>
      )}
    </Sheet>
  );
}

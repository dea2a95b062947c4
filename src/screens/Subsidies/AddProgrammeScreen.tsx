import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Bullet} from '../../components/basics/Bullet';
import {Button} from '../../components/basics/Button';
import {CardGroup} from '../../components/basics/Card';
import {Disclosure} from '../../components/basics/Disclosure';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {LeaveGuard} from '../../components/layout/LeaveGuard';
import {RailStop} from '../../components/layout/RailStop';
import {Screen} from '../../components/layout/Screen';
import {Footnote, Section} from '../../components/layout/Section';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {SourceList} from '../../components/procedures/SourceList';
import {BLANK_ENTRY} from '../../domain/household';
import {programmeGuidelines} from '../../domain/procedures/guidelines';
import {programmesById} from '../../domain/subsidies';
import {useHomeSelector, useSave, useWording} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {edits, type EntryChanges} from '../../store/edits';
import {selectEntries, selectHousehold} from '../../store/selectors';
import {useApplicationNotes} from './useApplicationNotes';
import {isAnswered, StepSetup} from './StepSetup';

export function AddProgrammeScreen({
  route,
  navigation,
}: ScreenProps<'AddProgramme'>) {
  const {id} = route.params;
  const {t, language, counterName} = useWording();
  const notesOn = useApplicationNotes();
  const save = useSave();
  const recorded = useHomeSelector(selectEntries);
  const added = useHomeSelector(state =>
    selectHousehold(state).programmes.includes(id),
  );
  const [entries, setEntries] = useState<EntryChanges>({});

  useEffect(() => {
    if (added) {
      navigation.goBack();
    }
  }, [added, navigation]);

  const [programme] = programmesById([id]);
  if (!programme) {
    return null;
  }
  const application = notesOn(programme);
  const steps = programmeGuidelines(programme).map(step => ({
    step,
    entry: {...BLANK_ENTRY, ...recorded[step.id], ...entries[step.id]},
  }));
  const undated = steps.filter(
    ({step, entry}) => !step.step?.openEnded && !isAnswered(entry),
  ).length;
  return (
    <Screen
      title={t('subsidies.add')}
      summary={
        <HeadlineCard
          icon="award"
          above={application.closing}
          headline={programme.name[language]}
          below={counterName(programme.name)}
        />
      }
      footer={
        <>
          {undated > 0 && (
            <Footnote text={t('subsidies.undated', {count: undated})} />
          )}
          <Button
            icon="plus"
            label={t('subsidies.addThis')}
            onPress={() => save(edits.chooseProgramme({id, entries}))}
          />
        </>
      }>
      <Stack gap="sm">
        <Text>{programme.summary[language]}</Text>
        <Bullet icon="clock" ink="muted" text={application.budget} />
      </Stack>
      <Section title={t('subsidies.steps')}>
        <View>
          {steps.map(({step, entry}, index) => {
            const whileOpen = entry.userOverrideDate ? 'current' : 'ahead';
            return (
              <RailStop
                key={step.id}
                label={String(index + 1)}
                state={entry.status === 'open' ? whileOpen : 'done'}
                last={index === steps.length - 1}>
                <StepSetup
                  guideline={step}
                  entry={entry}
                  onChange={change =>
                    setEntries({...entries, [step.id]: {...entry, ...change}})
                  }
                />
              </RailStop>
            );
          })}
        </View>
      </Section>
      <CardGroup>
        <Disclosure title={t('subsidies.restriction')}>
          {programme.restriction[language]}
        </Disclosure>
        <Disclosure title={t('rules.sources')}>
          <SourceList sources={programme.sources} />
        </Disclosure>
      </CardGroup>
      <LeaveGuard unsaved={!added && Object.keys(entries).length > 0} />
    </Screen>
  );
}

import {CardGroup} from '../../components/basics/Card';
import {Icon} from '../../components/basics/Icon';
import {Row} from '../../components/basics/Row';
import {Text} from '../../components/basics/Text';
import {CheckRow} from '../../components/inputs/Toggles';
import {Screen} from '../../components/layout/Screen';
import {Footnote, Section} from '../../components/layout/Section';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {ProcedureCard} from '../../components/procedures/ProcedureCard';
import {pendingByDate} from '../../domain/procedures/groups';
import {closedProgress} from '../../domain/progress';
import {programmesFor} from '../../domain/subsidies';
import {
  useHomeSelector,
  useSaveEntry,
  useToday,
  useWording,
} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {
  selectHasNoSubsidy,
  selectProfile,
  selectProgrammes,
  selectSubsidySteps,
} from '../../store/selectors';
import {ProgrammeCard} from './ProgrammeCard';
import {useApplicationNotes} from './useApplicationNotes';

const plus = <Icon name="plus-circle" ink="accent" />;

export function SubsidiesScreen({navigation}: ScreenProps<'Subsidies'>) {
  const wording = useWording();
  const {t, language, counterName} = wording;
  const today = useToday();
  const notesOn = useApplicationNotes();
  const saveGeneralItem = useSaveEntry('subsidy');
  const chosen = useHomeSelector(selectProgrammes);
  const steps = useHomeSelector(selectSubsidySteps);
  const hasNone = useHomeSelector(selectHasNoSubsidy);
  const offered = programmesFor(useHomeSelector(selectProfile)).filter(
    programme => !chosen.includes(programme),
  );
  const own = steps.filter(({guideline}) => !guideline);
  const [next] = pendingByDate(steps);
  const progress = closedProgress(steps);

  return (
    <Screen
      title={t('subsidies.title')}
      summary={
        steps.length > 0 ? (
          <HeadlineCard
            icon="award"
            headline={t('count.steps', {...progress})}
            below={
              next &&
              t('subsidies.next', {
                title: next.guideline?.template.title[language] ?? next.title,
                date: wording.nearDay(next.effectiveDueDate, today),
              })
            }
            progress={progress}
          />
        ) : (
          <HeadlineCard
            icon="award"
            headline={t(hasNone ? 'subsidies.noneChosen' : 'subsidies.choose')}
            below={t('subsidies.why')}
          />
        )
      }>
      {chosen.map(programme => (
        <ProgrammeCard
          key={programme.id}
          programme={programme}
          steps={steps.filter(step => step.guideline?.programme === programme)}
        />
      ))}
      {own.length > 0 && (
        <Section title={t('subsidies.own')}>
          {own.map(procedure => (
            <ProcedureCard key={procedure.id} procedure={procedure} />
          ))}
        </Section>
      )}
      <Section title={t('subsidies.add')}>
        <Text size="small" ink="muted">
          {t('subsidies.closedStay')}
        </Text>
        <CardGroup>
          {offered.map(programme => (
            <Row
              key={programme.id}
              leading={plus}
              title={programme.name[language]}
              details={[
                counterName(programme.name),
                notesOn(programme).closing,
              ]}
              onPress={() =>
                navigation.navigate('AddProgramme', {id: programme.id})
              }
            />
          ))}
          <Row
            leading={plus}
            title={t('subsidies.another')}
            details={[t('subsidies.anotherDetail')]}
            onPress={() =>
              navigation.navigate('DeadlineForm', {
                category: 'subsidy',
                hint: t('subsidies.anotherHint'),
              })
            }
          />
        </CardGroup>
      </Section>
      {chosen.length === 0 && (
        <CardGroup>
          <CheckRow
            title={t('subsidies.none')}
            details={[t('subsidies.noneDetail')]}
            value={hasNone}
            onChange={none =>
              saveGeneralItem({
                status: none ? 'notNeeded' : 'open',
                submittedAt: null,
              })
            }
          />
        </CardGroup>
      )}
      <Footnote text={t('subsidies.footer')} />
    </Screen>
  );
}

import {Button} from '../../components/basics/Button';
import {Notice} from '../../components/basics/Notice';
import {Hero} from '../../components/layout/Hero';
import {ListScreen} from '../../components/layout/Screen';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {ProcedureCard} from '../../components/procedures/ProcedureCard';
import {yearOf} from '../../domain/calendar/days';
import {endingRepaymentOf} from '../../domain/deduction';
import {TIMELINE_YEARS} from '../../domain/home';
import {closedProgress} from '../../domain/progress';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectProfile, selectTimeline} from '../../store/selectors';
import {MILESTONE_EMBLEMS} from './milestoneEmblems';

export function YearScreen({route, navigation}: ScreenProps<'Year'>) {
  const {number} = route.params;
  const {t, year} = useWording();
  const {
    calendarYear,
    milestones = [],
    procedures = [],
  } = useHomeSelector(selectTimeline)[number - 1] ?? {};
  const repaid = endingRepaymentOf(useHomeSelector(selectProfile));
  const progress = closedProgress(procedures);
  const empty = procedures.length === 0;
  return (
    <ListScreen
      title={calendarYear ? year(calendarYear) : t('timeline.later')}
      summary={
        <HeadlineCard
          icon="calendar"
          headline={t(calendarYear ? 'timeline.yearOf' : 'timeline.after', {
            number,
            total: TIMELINE_YEARS,
          })}
          {...(!empty && {below: t('count.closed', {...progress}), progress})}
        />
      }
      above={
        milestones.length > 0 &&
        milestones.map(name => (
          <Notice
            key={name}
            {...MILESTONE_EMBLEMS[name]}
            title={t(`milestones.${name}.label`)}
            text={
              name === 'deductionEnd' &&
              repaid &&
              yearOf(repaid) <= Number(calendarYear)
                ? t('repayment.ends', {year: year(yearOf(repaid))})
                : t(`milestones.${name}.text`)
            }
          />
        ))
      }
      items={procedures}
      keyOf={({id}) => id}
      renderItem={procedure => <ProcedureCard procedure={procedure} />}
      below={
        empty && (
          <>
            <Hero
              icon="coffee"
              tone="green"
              title={t('timeline.emptyTitle')}
              text={t('timeline.emptyText')}
            />
            <Button
              variant="secondary"
              icon="plus"
              label={t('custom.add')}
              onPress={() => navigation.navigate('DeadlineForm', {})}
            />
          </>
        )
      }
    />
  );
}

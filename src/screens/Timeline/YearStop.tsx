import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {shallowEqual} from 'react-redux';
import {Card} from '../../components/basics/Card';
import {Chip} from '../../components/basics/Chip';
import {chevron} from '../../components/basics/Row';
import {Inline} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {RailStop, type StopState} from '../../components/layout/RailStop';
import type {Day} from '../../data/vocabulary';
import {yearOf} from '../../domain/calendar/days';
import {isOpen, isOverdue} from '../../domain/procedures/procedure';
import type {TimelineYear} from '../../domain/timeline';
import {useToday, useWording} from '../../hooks/useStore';
import {eraYear} from '../../i18n/wording';
import {MILESTONE_EMBLEMS} from './milestoneEmblems';

function stateOf(
  {calendarYear, procedures}: TimelineYear,
  today: Day,
): StopState {
  if (calendarYear === yearOf(today)) {
    return 'current';
  }
  if (procedures.some(procedure => isOverdue(procedure, today))) {
    return 'risk';
  }
  const past = calendarYear !== null && calendarYear < yearOf(today);
  return past && !procedures.some(isOpen) ? 'done' : 'ahead';
}

interface Props extends Omit<TimelineYear, 'procedures'> {
  state: StopState;
  open: number;
  last: boolean;
}

export function YearStop({year, last}: {year: TimelineYear; last: boolean}) {
  const {procedures, ...rest} = year;
  const state = stateOf(year, useToday());
  const open = procedures.filter(isOpen).length;
  return <YearCard {...rest} {...{state, open, last}} />;
}

// Each edit rebuilds the timeline, but leaves most years as they were.
const YearCard = memo(
  YearCardContent,
  ({milestones, ...before}, {milestones: next, ...after}) =>
    shallowEqual(before, after) && shallowEqual(milestones, next),
);

function YearCardContent(props: Props) {
  const {number, calendarYear, milestones, state, open, last} = props;
  const {t} = useWording();
  const navigation = useNavigation();
  const aside = [
    calendarYear && eraYear(calendarYear),
    state === 'current' && t('timeline.thisYear'),
  ];
  return (
    <RailStop
      label={calendarYear ? String(number) : '+'}
      state={state}
      last={last}>
      <Card
        highlighted={state === 'current'}
        onPress={() => navigation.navigate('Year', {number})}>
        <Inline gap="xs">
          <Inline gap="xs" fill wrap>
            <Text size="heading" bold>
              {calendarYear
                ? t('format.plainYear', {year: calendarYear})
                : t('timeline.later')}
            </Text>
            <Text size="small" ink="muted">
              {aside.filter(Boolean).join(t('format.dot'))}
            </Text>
          </Inline>
          {open > 0 && (
            <Text size="small" ink="muted">
              {t('timeline.open', {count: open})}
            </Text>
          )}
          {chevron}
        </Inline>
        {milestones.length > 0 && (
          <Inline gap="xs" wrap>
            {milestones.map(name => (
              <Chip
                key={name}
                tone={MILESTONE_EMBLEMS[name].tone}
                label={t(`milestones.${name}.label`)}
              />
            ))}
          </Inline>
        )}
      </Card>
    </RailStop>
  );
}

import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Screen} from '../../components/layout/Screen';
import {HeadlineCard} from '../../components/layout/SummaryCard';
import {yearOf} from '../../domain/calendar/days';
import {
  deductionFor,
  deductionGapOf,
  endingRepaymentOf,
} from '../../domain/deduction';
import {firstYearOf, lastYearOf} from '../../domain/home';
import {useHomeSelector, useWording} from '../../hooks/useStore';
import {selectProfile, selectTimeline} from '../../store/selectors';
import {YearStop} from './YearStop';

export function TimelineScreen() {
  const {t} = useWording();
  const navigation = useNavigation();
  const profile = useHomeSelector(selectProfile);
  const timeline = useHomeSelector(selectTimeline);
  const years = deductionFor(profile)?.years;
  const gap = deductionGapOf(profile);
  const repaid = endingRepaymentOf(profile);
  const standing = repaid
    ? t('repayment.stops', {year: yearOf(repaid)})
    : t('deduction.estimate');
  return (
    <Screen
      tab
      title={t('tabs.Timeline')}
      aside={t('format.yearRange', {
        from: firstYearOf(profile),
        to: lastYearOf(profile),
      })}
      summary={
        <HeadlineCard
          headline={
            years ? t('timeline.deduction', {years}) : t('deduction.title')
          }
          below={
            gap
              ? t(`deduction.${gap}.title`, {year: firstYearOf(profile)})
              : standing
          }
          onPress={() => navigation.navigate('Deduction')}
        />
      }>
      <View>
        {timeline.map(year => (
          <YearStop
            key={year.number}
            year={year}
            last={year.number === timeline.length}
          />
        ))}
      </View>
    </Screen>
  );
}

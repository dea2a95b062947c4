import {costlyGiftDates} from '../../domain/costlyDates';
import {giftYearsOn} from '../../domain/validation/forms';
import {useToday, useWording} from '../../hooks/useStore';
import {PillChoice, YesNoChoice} from '../inputs/Choices';
import {CostlyDates} from '../procedures/CostlyDates';
import {useAnswers} from './useAnswers';

export function GiftQuestions() {
  const {t} = useWording();
  const today = useToday();
  const {answers, home, field} = useAnswers();
  return (
    <>
      <YesNoChoice
        {...field('giftReceived')}
        label={t('profile.giftReceived')}
      />
      {answers.giftReceived && (
        <PillChoice
          {...field('giftYear')}
          label={t('profile.giftYear')}
          help={t('profile.giftYearHelp')}
          columns={3}
          options={giftYearsOn(today)
            .reverse()
            .map(year => ({value: year, label: t('format.plainYear', {year})}))}
        />
      )}
      {home && <CostlyDates notices={costlyGiftDates(home)} />}
    </>
  );
}

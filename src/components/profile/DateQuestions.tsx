import {costlyLoanDates} from '../../domain/costlyDates';
import {useWording} from '../../hooks/useStore';
import {DateField} from '../inputs/DateField';
import {CostlyDates} from '../procedures/CostlyDates';
import {PrefectureField} from './PrefectureField';
import {useAnswers} from './useAnswers';

export function DateQuestions() {
  const {t} = useWording();
  const {answers, home, field, change} = useAnswers();
  return (
    <>
      <DateField
        {...field('handoverDate')}
        label={t('profile.handoverDate')}
        help={t('profile.handoverDateHelp')}
        onChange={handoverDate =>
          change({
            handoverDate,
            // It follows handover until the user gives it a day of its own.
            occupancyDate: [null, answers.handoverDate].includes(
              answers.occupancyDate,
            )
              ? handoverDate
              : answers.occupancyDate,
            acquisitionTaxDate: null,
          })
        }
      />
      <DateField
        {...field('occupancyDate')}
        label={t('profile.occupancyDate')}
        help={t('profile.occupancyDateHelp')}
      />
      {home && <CostlyDates notices={costlyLoanDates(home)} />}
      <PrefectureField
        {...field('prefectureCode')}
        onChange={prefectureCode =>
          change({prefectureCode, acquisitionTaxDate: null})
        }
      />
    </>
  );
}

import {ENERGY_CATEGORIES, type EnergyCategory} from '../../data/vocabulary';
import {isNew} from '../../domain/home';
import {useWording} from '../../hooks/useStore';
import {CardChoice, PillChoice} from '../inputs/Choices';
import {DateField} from '../inputs/DateField';
import {useAnswers} from './useAnswers';

export function EnergyQuestions() {
  const {t} = useWording();
  const {answers, home, field, change} = useAnswers();
  // One choice gives both answers, so they cannot disagree.
  const choose = (energyCategory: EnergyCategory) =>
    change({
      energyCategory,
      longTermExcellent: energyCategory === 'longTermExcellent',
    });
  return (
    <>
      <CardChoice
        label={t('profile.energyCategory')}
        labelHidden
        options={ENERGY_CATEGORIES.map(value => ({
          value,
          label: t(`energy.${value}.label`),
          detail: t(`energy.${value}.detail`),
        }))}
        value={answers.energyCategory}
        onChange={choose}
      />
      {home && isNew(home) && (
        <>
          <PillChoice
            {...field('completion')}
            value={
              answers.completion ??
              (answers.longTermExcellent ? null : 'atHandover')
            }
            label={t('profile.completion')}
            help={t('profile.completionHelp')}
            columns={3}
            options={(['atHandover', 'earlier'] as const).map(value => ({
              value,
              label: t(`profile.${value}`),
            }))}
          />
          {answers.completion === 'earlier' && (
            <DateField
              {...field('completionDate')}
              label={t('profile.completionDate')}
              startAt={home.handoverDate}
            />
          )}
        </>
      )}
    </>
  );
}

import {HOUSE_TYPES, type HouseType} from '../../data/vocabulary';
import {isNew} from '../../domain/home';
import {useWording} from '../../hooks/useStore';
import type {Emblem} from '../basics/Icon';
import {CardChoice, YesNoChoice} from '../inputs/Choices';
import {useAnswers} from './useAnswers';

const EMBLEMS: Record<HouseType, Emblem> = {
  newCustom: {icon: 'pen-tool', tone: 'indigo'},
  newBuilt: {icon: 'key', tone: 'blue'},
  used: {icon: 'repeat', tone: 'teal'},
};

export function HouseQuestions() {
  const {t} = useWording();
  const {answers, field} = useAnswers();
  const {houseType} = answers;
  return (
    <>
      <CardChoice
        {...field('houseType')}
        label={t('profile.houseType')}
        labelHidden
        options={HOUSE_TYPES.map(value => ({
          value,
          label: t(`houseType.${value}.label`),
          detail: t(`houseType.${value}.detail`),
          emblem: EMBLEMS[value],
        }))}
      />
      {houseType && isNew({houseType}) && (
        <YesNoChoice
          {...field('fireResistant')}
          label={t('profile.fireResistant')}
          help={t('profile.fireResistantHelp')}
        />
      )}
    </>
  );
}

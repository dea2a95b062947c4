import type {Day} from '../../data/vocabulary';
import {
  acquisitionTaxChoices,
  insuranceChoices,
} from '../../domain/procedures/dateChoices';
import {useWording} from '../../hooks/useStore';
import {PillChoice} from '../inputs/Choices';

const CHOICES = {
  acquisitionTax: acquisitionTaxChoices,
  insurance: insuranceChoices,
};

interface Props {
  kind: keyof typeof CHOICES;
  handoverDate: Day;
  value: Day | null;
  onChange(day: Day): void;
}

/** The usual periods from handover, each a date at one tap. */
export function HandoverChoices({kind, handoverDate, ...choice}: Props) {
  const {t} = useWording();
  return (
    <PillChoice
      {...choice}
      label={t('editDate.afterHandover')}
      columns={kind === 'insurance' ? 3 : 2}
      options={CHOICES[kind](handoverDate).map(({count, date}) => ({
        value: date,
        label: t(`editDate.${kind}`, {count}),
      }))}
    />
  );
}

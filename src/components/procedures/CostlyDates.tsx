import {rules} from '../../data/rules';
import type {CostlyDate} from '../../domain/costlyDates';
import {useWording} from '../../hooks/useStore';
import {Notice} from '../basics/Notice';
import {Stack} from '../basics/Stack';

const ONLY_INFORMS: CostlyDate['kind'][] = [
  'giftRidgeRaising',
  'giftBeforeLoanReturn',
];

export function CostlyDates({notices}: {notices: CostlyDate[]}) {
  const {t, plainDay} = useWording();
  return (
    notices.length > 0 && (
      <Stack gap="sm">
        {notices.map(({kind, date, years}) => (
          <Notice
            key={kind}
            {...(ONLY_INFORMS.includes(kind) && {tone: 'blue', icon: 'info'})}
            text={t(`costly.${kind}`, {
              date: plainDay(date),
              count: years,
              months: rules.periods.loanDeduction.moveInMonths,
            })}
          />
        ))}
      </Stack>
    )
  );
}

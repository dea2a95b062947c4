import {rules} from '../../data/rules';
import type {CostlyDate} from '../../domain/costlyDates';
import {useToday, useWording} from '../../hooks/useStore';
import type {Emblem} from '../basics/Icon';
import {Notice} from '../basics/Notice';
import {Stack} from '../basics/Stack';

const INFORMS: Emblem = {tone: 'blue', icon: 'info'};
const ALARMS: Emblem = {tone: 'red', icon: 'alert-circle'};

const EMBLEMS: Partial<Record<CostlyDate['kind'], Emblem>> = {
  giftRidgeRaising: INFORMS,
  giftBeforeLoanReturn: INFORMS,
  giftLateHandover: ALARMS,
  giftLateMoveIn: ALARMS,
};

export function CostlyDates({notices}: {notices: CostlyDate[]}) {
  const {t, plainDay} = useWording();
  const today = useToday();
  // Advice to act by a day is of no use after it.
  const current = notices.filter(
    ({kind, date}) => EMBLEMS[kind] !== INFORMS || date >= today,
  );
  return (
    current.length > 0 && (
      <Stack gap="sm">
        {current.map(({kind, date, years}) => (
          <Notice
            key={kind}
            {...EMBLEMS[kind]}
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

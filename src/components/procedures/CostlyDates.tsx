import {rules} from '../../data/rules';
import {stillMatters, type CostlyDate} from '../../domain/costlyDates';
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
  const current = notices.filter(notice => stillMatters(notice, today));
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

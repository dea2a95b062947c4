import type {Day} from '../../data/vocabulary';
import {useCountdown} from '../../hooks/useCountdown';
import {Figure} from '../basics/Figure';

export function Countdown({due, size}: {due: Day; size: 'count' | 'figure'}) {
  // The small figure stands beside a date, where 1日 would read as another.
  const {figure, unit} = useCountdown(
    due,
    size === 'figure' ? 'unitBesideDate' : 'unit',
  );
  return <Figure {...{figure, unit, size}} />;
}

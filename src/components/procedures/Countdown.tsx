import type {Day} from '../../data/vocabulary';
import {useCountdown} from '../../hooks/useCountdown';
import {Figure} from '../basics/Figure';

export function Countdown({due, size}: {due: Day; size: 'count' | 'figure'}) {
  const {figure, unit} = useCountdown(due);
  return <Figure {...{figure, unit, size}} />;
}

import type {Programme} from '../../data/types';
import {closingDayOf} from '../../domain/subsidies';
import {useHomeSelector, useToday, useWording} from '../../hooks/useStore';
import {selectFacts} from '../../store/selectors';

/** Returns a function that says when a programme closes, or closed. */
export function useApplicationNotes() {
  const {t, plainDay} = useWording();
  const today = useToday();
  const facts = useHomeSelector(selectFacts);
  return (programme: Programme) => {
    const day = closingDayOf(programme, facts);
    const closed = day !== undefined && day < today;
    return {
      closing:
        day &&
        t(closed ? 'subsidies.closed' : 'subsidies.closes', {
          date: plainDay(day),
        }),
      budget: t(closed ? 'subsidies.budgetPast' : 'subsidies.budget'),
    };
  };
}

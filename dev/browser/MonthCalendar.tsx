import {useState} from 'react';
import type {Day} from '../../src/data/vocabulary';
import {
  daysBetween,
  plusDays,
  plusMonths,
} from '../../src/domain/calendar/days';
import type {Language} from '../../src/i18n/language';

const A_SUNDAY = '2023-01-01';
const STEPS = [
  {
    months: -1,
    icon: 'm15 18-6-6 6-6',
    name: {ja: '前の月', en: 'Previous month'},
  },
  {months: 1, icon: 'm9 18 6-6-6-6', name: {ja: '次の月', en: 'Next month'}},
];

const daysFrom = (first: Day, length: number) =>
  Array.from({length}, (_, index) => plusDays(first, index));

interface Props {
  selected: Day;
  today: Day;
  language: Language;
  onSelect(day: Day): void;
}

export function MonthCalendar({selected, today, language, onSelect}: Props) {
  // Paging lasts until the selection changes, which brings its month into view.
  const [paging, setPaging] = useState({from: selected, months: 0});
  if (paging.from !== selected) {
    setPaging({from: selected, months: 0});
  }
  const first = plusMonths(`${selected.slice(0, 7)}-01`, paging.months);
  const days = daysFrom(first, daysBetween(first, plusMonths(first, 1)));
  const format = (day: Day, options: Intl.DateTimeFormatOptions) =>
    new Date(day).toLocaleDateString(language, {...options, timeZone: 'UTC'});

  return (
    <div className="calendar">
      <div className="calendar-month">
        <span aria-live="polite">
          {format(first, {year: 'numeric', month: 'long'})}
        </span>
        {STEPS.map(({months, icon, name}) => (
          <button
            key={months}
            type="button"
            aria-label={name[language]}
            onClick={() =>
              setPaging({...paging, months: paging.months + months})
            }>
            <svg viewBox="0 0 24 24" aria-hidden>
              <path d={icon} />
            </svg>
          </button>
        ))}
      </div>
      <div className="calendar-days">
        {daysFrom(A_SUNDAY, 7).map(day => (
          <span key={`weekday-${day}`} aria-hidden>
            {format(day, {weekday: 'short'})}
          </span>
        ))}
        {days.map((day, index) => (
          <button
            key={day}
            type="button"
            style={{gridColumn: new Date(day).getUTCDay() + 1}}
            aria-label={format(day, {dateStyle: 'full'})}
            aria-pressed={day === selected}
            aria-current={day === today && 'date'}
            onClick={() => onSelect(day)}>
            {index + 1}
          </button>
        ))}
      </div>
    </div>
  );
}

import {useState, type ChangeEvent} from 'react';
import type {Day} from '../../src/data/vocabulary';
import type {InlinePickerProps} from '../../src/services/datePicker/DatePicker';
import {MonthCalendar} from './MonthCalendar';
import './picker.css';

// As wide as Android's dialog allows. Narrower limits are the app's to enforce.
const DATE_RANGE = {min: '1900-01-01', max: '2100-12-31'};

export function InlinePicker({
  mode,
  value,
  onChange,
  label,
  language,
  dark,
  today,
}: InlinePickerProps & {today: Day}) {
  // Typing a year passes through 0002, 0020 and 0202, which the app never sees.
  const [unfinished, setUnfinished] = useState<string | null>(null);

  function type({target}: ChangeEvent<HTMLInputElement>) {
    setUnfinished(target.validity.valid ? null : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <div
      className="picker"
      lang={language}
      style={{colorScheme: dark ? 'dark' : 'light'}}>
      <input
        type={mode}
        aria-label={label}
        required
        {...(mode === 'date' && DATE_RANGE)}
        value={unfinished ?? value}
        onChange={type}
        onBlur={() => setUnfinished(null)}
      />
      {mode === 'date' && (
        <MonthCalendar
          selected={value}
          today={today}
          language={language}
          onSelect={onChange}
        />
      )}
    </div>
  );
}

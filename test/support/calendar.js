// Shares no code or holiday data with the app, so that it can check the app.
import holidays from 'japanese-holidays';

const partsOf = day => day.split('-').map(Number);

export function addDays(day, count) {
  const [year, month, date] = partsOf(day);
  return new Date(Date.UTC(year, month - 1, date + count))
    .toISOString()
    .slice(0, 10);
}

function officesOpenOn(day) {
  const [year, month, date] = partsOf(day);
  const noon = new Date(year, month - 1, date, 12);
  return !(
    [0, 6].includes(noon.getDay()) ||
    (month === 12 && date >= 29) ||
    (month === 1 && date <= 3) ||
    holidays.isHoliday(noon)
  );
}

export const firstOpenDayFrom = day =>
  officesOpenOn(day) ? day : firstOpenDayFrom(addDays(day, 1));

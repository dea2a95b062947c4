import ICAL from 'ical.js';
import type {Wording} from '../../i18n/wording';
import {plusDays} from '../calendar/days';
import type {DatedProcedure} from '../procedures/procedure';
import {cleanText} from '../validation/fields';

function component(name: string, properties: Record<string, string | object>) {
  const result = new ICAL.Component(name);
  for (const [property, value] of Object.entries(properties)) {
    result.addPropertyWithValue(property, value);
  }
  return result;
}

/** All-day events with stable ids, so that a second import updates the first. */
export function calendarFile(
  pending: DatedProcedure[],
  now: number,
  {t, language}: Wording,
) {
  const calendar = component('vcalendar', {
    version: '2.0',
    prodid: '-//Sumizumi//Deadlines//EN',
  });
  for (const procedure of pending) {
    const {id, title, effectiveDueDate, guideline, note} = procedure;
    const paragraphs = [
      procedure.unconfirmed && t('offer.unconfirmedHelp'),
      guideline?.template.whenAndWhere[language],
      note,
    ];
    calendar.addSubcomponent(
      component('vevent', {
        uid: `${id}@jp.sumizumi.app`,
        dtstamp: ICAL.Time.fromJSDate(new Date(now), true),
        dtstart: ICAL.Time.fromDateString(effectiveDueDate),
        dtend: ICAL.Time.fromDateString(plusDays(effectiveDueDate, 1)),
        summary: cleanText(title),
        description: cleanText(paragraphs.filter(Boolean).join('\n\n')),
        transp: 'TRANSPARENT',
      }),
    );
  }
  return ICAL.stringify(calendar.toJSON());
}

import { DateTime } from 'luxon';

/** Formats the calendar `date` with a Luxon `template`, writing the first of the month as "1er" in French. */
export function formatDate(date, template, locale) {
  const dateTime = DateTime.fromISO(date, { locale, zone: 'utc' });
  const hasOrdinal = locale === 'fr' && dateTime.day === 1;
  return dateTime.toFormat(hasOrdinal ? template.replace('d', "d'er'") : template);
}

import { NOTIFICATION_NAMESPACE, NOTIFICATION_TEXTS } from '@tamis/domain';
import { createInstance } from 'i18next';
import { DateTime } from 'luxon';
import { texts as en } from './en.js';
import { texts as fr } from './fr.js';

const i18n = createInstance();

i18n.init({
  // Piscina loads the PDF worker with require(), which refuses a top-level await.
  initAsync: false,
  resources: {
    en: { translation: en, [NOTIFICATION_NAMESPACE]: NOTIFICATION_TEXTS.en },
    fr: { translation: fr, [NOTIFICATION_NAMESPACE]: NOTIFICATION_TEXTS.fr },
  },
  fallbackLng: 'fr',
  // Pushes and mail subjects are plain text; the HTML templates escape what they insert.
  interpolation: { escapeValue: false },
});

export function getTranslator(locale) {
  return i18n.getFixedT(locale);
}

/** Formats an ISO date or timestamp with a Luxon `template`, writing the first of the month as "1er" in French. */
export function formatDate(isoText, template, locale, timeZone = 'UTC') {
  const dateTime = DateTime.fromISO(isoText, { locale, zone: timeZone });
  const hasOrdinal = locale === 'fr' && dateTime.day === 1;
  return dateTime.toFormat(hasOrdinal ? template.replace('d', "d'er'") : template);
}

/** Returns functions that format an ISO timestamp as "mercredi 1er mars" and "17:00". */
export function createDateFormatters(locale, timeZone) {
  return {
    formatDate: (timestamp) => formatDate(timestamp, 'cccc d MMMM', locale, timeZone),
    formatTime: (timestamp) => formatDate(timestamp, 'H:mm', locale, timeZone),
  };
}

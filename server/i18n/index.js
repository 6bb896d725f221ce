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

/** Returns functions that format an ISO timestamp as "mercredi 1er mars" and "17:00". */
export function createDateFormatters(locale, timeZone) {
  const parseTimestamp = (timestamp) => DateTime.fromISO(timestamp, { locale, zone: timeZone });
  return {
    formatDate(timestamp) {
      const dateTime = parseTimestamp(timestamp);
      return dateTime.toFormat(locale === 'fr' && dateTime.day === 1 ? "cccc '1er' MMMM" : 'cccc d MMMM');
    },
    formatTime: (timestamp) => parseTimestamp(timestamp).toFormat('H:mm'),
  };
}

import 'dayjs/locale/en-gb';
import 'dayjs/locale/fr';
// Hermes lacks Intl.PluralRules, which i18next needs to treat a French count of 0 as singular.
import 'intl-pluralrules';
import { formatFrenchPossessive, LOCALES, NOTIFICATION_NAMESPACE, NOTIFICATION_TEXTS } from '@tamis/domain';
import dayjs from 'dayjs';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { fr } from './fr';

const FALLBACK_LOCALE = 'en';
const DAYJS_LOCALES = { en: 'en-gb', fr: 'fr' };

export const i18n = createInstance();

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLocale() {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((languageCode) => LOCALES.includes(languageCode)) ?? FALLBACK_LOCALE;
}

export function setLanguage(locale) {
  return i18n.changeLanguage(locale);
}

i18n.on('languageChanged', (locale) => dayjs.locale(DAYJS_LOCALES[locale]));

i18n.use(initReactI18next).init({
  resources: {
    en: { ...en, [NOTIFICATION_NAMESPACE]: NOTIFICATION_TEXTS.en },
    fr: { ...fr, [NOTIFICATION_NAMESPACE]: NOTIFICATION_TEXTS.fr },
  },
  lng: getDeviceLocale(),
  fallbackLng: FALLBACK_LOCALE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('possessive', formatFrenchPossessive);

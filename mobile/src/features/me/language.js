import { getDeviceLocale, i18n, setLanguage } from '../../i18n';
import { useAccountStore } from '../../services/accountStore';
import { createMutex, ignoreError } from '../../services/async';
import { addResumeListener, runNowAndOnResume } from '../../services/connectivity';
import { readJson, writeJson } from '../../services/storage';
import { setOwnAccount } from './accountRefresh';
import { updateLocale } from './api';

const STORAGE_KEY = 'language';

const runExclusive = createMutex();

/** Applies the language that the user chose on this phone, or else the device's. */
export async function restoreLanguage() {
  const locale = (await readJson(STORAGE_KEY)) ?? getDeviceLocale();
  if (locale !== i18n.language) {
    await setLanguage(locale);
  }
}

/** Follows the device's language, which Android changes without restarting the app. Returns a stop function. */
export function startDeviceLanguageWatch() {
  return addResumeListener(() => restoreLanguage().catch(ignoreError));
}

export function selectLanguage(locale) {
  setLanguage(locale);
  writeJson(STORAGE_KEY, locale).catch(ignoreError);
}

function syncLocale() {
  return runExclusive(async () => {
    const { account } = useAccountStore.getState();
    if (account && account.locale !== i18n.language) {
      setOwnAccount(await updateLocale(i18n.language));
    }
  }).catch(ignoreError);
}

/** Keeps the account's `locale`, which pushes and mail use, equal to the app's. Returns a stop function. */
export function startLocaleSync() {
  const stopRetries = runNowAndOnResume(syncLocale);
  i18n.on('languageChanged', syncLocale);
  return () => {
    stopRetries();
    i18n.off('languageChanged', syncLocale);
  };
}

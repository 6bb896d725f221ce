import { i18n } from '../i18n';

/** Returns the user-facing text for `error.code`. `error.message` is for developers and is never shown. */
export function getErrorMessage(error) {
  return i18n.t([`errors:${error?.code}`, 'errors:UNKNOWN']);
}

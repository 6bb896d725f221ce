import { i18n } from '../../i18n';

/** A session's `title` is optional. */
export function formatSessionTitle(session) {
  return session.title ?? i18n.t('session.untitled');
}

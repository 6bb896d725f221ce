import { i18n } from '../../i18n';
import { formatShortDate } from '../../utils/dates';

/** A session's `title` is optional. */
export function formatSessionTitle(session) {
  return session.title ?? i18n.t('session.untitled');
}

/** "U12 Competition · 16 Jan" */
export function formatDatedSessionTitle(session) {
  return `${formatSessionTitle(session)} · ${formatShortDate(session.starts_at)}`;
}

import { formatCourt, hasSessionEnded } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatDayTitle, formatNonBreakingShortDate, formatTimeRange } from '../../utils/dates';

/** A session's `title` is optional. */
export function formatSessionTitle(session) {
  return session.title ?? i18n.t('session.untitled');
}

/** "U12 Competition · 16 Jan" */
export function formatDatedSessionTitle(session) {
  return `${formatSessionTitle(session)} · ${formatNonBreakingShortDate(session.starts_at)}`;
}

/** "Court 3 · Julien Roche", for a session or a series. */
export function formatCourtAndCoach({ court, coach_name }) {
  return [formatCourt(court), coach_name].filter(Boolean).join(' · ');
}

/** "17:00 – 18:30 · Court 3" */
export function formatTimeAndCourt({ starts_at, ends_at, court }) {
  return `${formatTimeRange(starts_at, ends_at)} · ${formatCourt(court)}`;
}

/** "Wednesday 13 January · 17:00 – 18:30" */
export function formatSessionSlot({ starts_at, ends_at }) {
  return `${formatDayTitle(starts_at)} · ${formatTimeRange(starts_at, ends_at)}`;
}

/** Says whether families would hear that `session` is cancelled, restored or rescheduled. */
export function describeNotification(session, now) {
  const isNotified = session.player_ids.length > 0 && !hasSessionEnded(session, now);
  return isNotified ? i18n.t('sessions:notes.notified') : i18n.t('sessions:notes.notNotified');
}

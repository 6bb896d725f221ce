import { COACHING_ROLES, MANAGER_ROLES } from './accounts.js';
import { canRescheduleSession, hasSessionEnded } from './sessions.js';

/** `classes` and `sessions` address the families and the coaches of the chosen ones. */
const COACH_SCOPES = ['classes', 'sessions'];

/** `organisation` addresses both `families` and `staff`. */
export const ANNOUNCEMENT_SCOPES = ['organisation', 'families', 'staff', ...COACH_SCOPES];

export const MAX_ANNOUNCEMENT_LENGTH = 2000;

/** The classes or sessions of one announcement. */
export const MAX_ANNOUNCEMENT_TARGET_COUNT = 100;

export function listAnnouncementScopes({ role }) {
  if (MANAGER_ROLES.includes(role)) {
    return ANNOUNCEMENT_SCOPES;
  }
  return COACHING_ROLES.includes(role) ? COACH_SCOPES : [];
}

export function getAnnouncementPermissions(account, announcement) {
  const isAuthor = COACHING_ROLES.includes(account.role) && announcement.author_id === account.id;
  const isManager = MANAGER_ROLES.includes(account.role) && announcement.org_id === account.org_id;
  return { isAuthor, canDelete: isAuthor || isManager };
}

/** Tells whether `account` can include `session` in a cancellation announcement. */
export function canAnnounceCancellation(account, session, now) {
  return canRescheduleSession(account, session) && !session.cancelled_at && !hasSessionEnded(session, now);
}

import { getValidityStatus } from '@tamis/domain';
import { i18n } from '../../i18n';
import { formatNonBreakingDate, toCalendarDate } from '../../utils/dates';

export const TONES_BY_STATUS = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
  replaced: 'neutral',
};

/** Returns a key of `TONES_BY_STATUS`, or null for a document without an end date. */
export function getDocumentStatus({ is_replaced, valid_until }, now) {
  return is_replaced ? 'replaced' : getValidityStatus(valid_until, toCalendarDate(now));
}

export function isRenewalDue(document, now) {
  return ['expiring', 'expired'].includes(getDocumentStatus(document, now));
}

/** "Valid until 31 Aug 2027", "Expires on…" or "Expired on…", for a document that has `valid_until`. */
export function formatValidity({ valid_until }, now) {
  const status = getValidityStatus(valid_until, toCalendarDate(now));
  return i18n.t(`medical:validity.${status}`, { date: formatNonBreakingDate(valid_until) });
}

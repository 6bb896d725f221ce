import { i18n } from '../../i18n';
import { formatNonBreakingDate } from '../../utils/dates';

/** "Shared since 8 Sep 2026" */
export function formatShareStatus({ status, shared_at, revoked_at }) {
  const changedAt = revoked_at ?? shared_at;
  return i18n.t(`shares:statuses.${status}`, { date: changedAt && formatNonBreakingDate(changedAt) });
}

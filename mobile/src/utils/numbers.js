import { i18n } from '../i18n';

const MAX_BADGE_COUNT = 99;

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** "7" or "99+" */
export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** "5,000" */
export function formatNumber(number) {
  return number.toLocaleString(i18n.language);
}

/** "75%", or "—" for a null `rate`. */
export function formatRate(rate) {
  return rate === null ? '—' : i18n.t('statistics:rate', { rate });
}

import { i18n } from '../../i18n';

/** "3 wins · 1 loss" */
export function formatWinsAndLosses({ wins, losses }) {
  return `${i18n.t('statistics:winCount', { count: wins })} · ${i18n.t('statistics:lossCount', { count: losses })}`;
}

/** "2026–27" for the `season` that starts in 2026. */
export function formatSeason(season) {
  return `${season}–${String(season + 1).slice(-2)}`;
}

import { formatRanking } from '@tamis/domain';
import { i18n } from '../../i18n';

export function formatRankingLabel(ranking) {
  return formatRanking(ranking, i18n.language);
}

/** "240 points", or null for an entry without points. */
export function formatPoints({ points }) {
  return points === null ? null : i18n.t('rankings:points', { count: points });
}

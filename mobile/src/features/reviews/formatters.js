import { i18n } from '../../i18n';
import { formatNonBreakingShortDate } from '../../utils/dates';

/** "Julien Roche · published 8 Jan" */
export function formatReviewByline({ author_name, published_at, corrected_at }) {
  const date = formatNonBreakingShortDate(corrected_at ?? published_at);
  const publication = i18n.t(corrected_at ? 'reviews:correctedOn' : 'reviews:publishedOn', { date });
  return [author_name, publication].filter(Boolean).join(' · ');
}

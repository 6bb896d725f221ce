import { hasDeadlinePassed } from '@tamis/domain';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CancelledTournamentBadge } from '../tournaments/CancelledTournamentBadge';
import { formatDeadline } from './formatters';

/** Says until when the families of a call-up `summary` can answer. */
export function DeadlineBadge({ summary, now }) {
  const { t } = useTranslation('callUps');

  if (summary.tournament.is_cancelled) return <CancelledTournamentBadge />;
  if (hasDeadlinePassed(summary, now)) return <Badge icon={Clock} label={t('answersClosed')} />;
  return (
    <Badge
      icon={Clock}
      tone={summary.unanswered_count > 0 ? 'warning' : 'info'}
      label={t('answersDue', { deadline: formatDeadline(summary.deadline, now) })}
    />
  );
}

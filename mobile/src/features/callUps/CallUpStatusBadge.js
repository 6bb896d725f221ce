import { getCallUpStatus } from '@tamis/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CancelledTournamentBadge } from '../tournaments/CancelledTournamentBadge';
import { formatDeadline } from './formatters';

const STATUS_APPEARANCES = {
  pending: { icon: Clock, tone: 'warning' },
  accepted: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'danger' },
  expired: { icon: Clock, tone: 'neutral' },
};

export function CallUpStatusBadge({ callUp, now }) {
  const { t } = useTranslation('callUps');
  const status = getCallUpStatus(callUp, now);

  if (callUp.tournament.is_cancelled) return <CancelledTournamentBadge />;
  const label = t(`statuses.${status}`, { deadline: formatDeadline(callUp.deadline, now) });
  return <Badge label={label} {...STATUS_APPEARANCES[status]} />;
}

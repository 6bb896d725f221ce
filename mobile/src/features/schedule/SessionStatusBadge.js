import { hasSessionEnded } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { AttendanceBadge } from '../attendance/AttendanceBadge';
import { CancelledBadge } from '../sessions/CancelledBadge';
import { findSessionPlayer } from './sessionLists';

export function SessionStatusBadge({ session, playerId, now }) {
  const { t } = useTranslation('schedule');
  const { status, is_pending } = findSessionPlayer(session, playerId);

  if (session.cancelled_at) {
    return <CancelledBadge />;
  }
  if (status === 'expected' && hasSessionEnded(session, now)) {
    return <Badge label={t('notMarked')} />;
  }
  return <AttendanceBadge status={status} isPending={is_pending} />;
}

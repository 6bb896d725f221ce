import { useNavigation, useRoute } from '@react-navigation/native';
import { canManageSession, hasSessionEnded, hasSessionStarted } from '@tamis/domain';
import Ban from 'lucide-react-native/icons/ban';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatSessionSlot, formatSessionTitle } from './formatters';
import { hasAttendance, useSessionCommands } from './useSessionCommands';

/** What a manager or the session's own coach can do with `session`. Open while mounted. */
export function SessionActionSheet({ session, onDeleted, onClose }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const route = useRoute();
  const now = useServerNow();
  const isManager = canManageSession(useAccount(), session);
  const { confirmCancellation, confirmRestoration, confirmDeletion } = useSessionCommands(session, onDeleted);
  const { id: sessionId, series_id: seriesId, cancelled_at: cancelledAt } = session;
  const editSession = () => navigation.navigate('EditSession', { sessionId });

  const actions = [
    route.name !== 'Roster' && {
      label: t('actions.openRoster'),
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('Roster', { sessionId }),
    },
    isManager && {
      label: seriesId ? t('actions.editOnlyThis') : t('edit.title'),
      icon: Pencil,
      onPress: editSession,
    },
    !isManager &&
      !hasSessionEnded(session, now) && { label: t('actions.reschedule'), icon: Clock, onPress: editSession },
    isManager &&
      seriesId &&
      !hasSessionStarted(session, now) && {
        label: t('actions.editFollowing'),
        icon: CalendarRange,
        onPress: () => navigation.navigate('EditSeries', { seriesId, fromDate: session.series_date }),
      },
    seriesId &&
      route.name !== 'Series' && {
        label: t('actions.openSeries'),
        icon: Repeat,
        onPress: () => navigation.navigate('Series', { seriesId }),
      },
    cancelledAt
      ? { label: t('restore.action'), icon: RotateCcw, onPress: confirmRestoration }
      : { label: t('cancel.action'), icon: Ban, isDestructive: true, onPress: () => confirmCancellation() },
    isManager &&
      !(cancelledAt && hasAttendance(session)) && {
        label: t('delete.action'),
        icon: Trash,
        isDestructive: true,
        onPress: confirmDeletion,
      },
  ];

  return (
    <ActionSheet
      isOpen
      title={formatSessionTitle(session)}
      subtitle={formatSessionSlot(session)}
      actions={actions}
      onClose={onClose}
    />
  );
}

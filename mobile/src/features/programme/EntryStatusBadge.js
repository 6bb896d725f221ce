import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CancelledTournamentBadge } from '../tournaments/CancelledTournamentBadge';

export const ENTRY_APPEARANCES = {
  planned: { icon: CalendarClock, tone: 'info' },
  entered: { icon: Check, tone: 'success' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
};

export function EntryStatusBadge({ entry }) {
  const { t } = useTranslation('programme');

  if (entry.tournament.is_cancelled) return <CancelledTournamentBadge />;
  return <Badge label={t(`statuses.${entry.status}`)} {...ENTRY_APPEARANCES[entry.status]} />;
}

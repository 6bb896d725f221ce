import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { summarizeAttendance } from './summary';

/** Tells whether a session's `players` have unsent marks, how many are unmarked, or how many attended. */
export function AttendanceProgressBadge({ players }) {
  const { t } = useTranslation('attendance');
  const { attendedCount, unmarkedCount, hasPendingChanges } = summarizeAttendance(players);

  if (hasPendingChanges) {
    return <Badge tone="warning" icon={CloudUpload} label={t('progress.pending')} />;
  }
  if (unmarkedCount > 0) {
    return <Badge tone="warning" label={t('progress.unmarked', { count: unmarkedCount })} />;
  }
  const counts = { count: attendedCount, playerCount: players.length };
  return (
    <View accessible role="img" aria-label={t('progress.attendedLabel', counts)}>
      <Badge tone="success" icon={Check} label={t('progress.attended', counts)} />
    </View>
  );
}

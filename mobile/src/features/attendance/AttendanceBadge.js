import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';

export const STATUS_APPEARANCES = {
  expected: { tone: 'neutral' },
  present: { tone: 'success', icon: Check },
  late: { tone: 'warning', icon: Clock },
  absent: { tone: 'danger', icon: X },
  excused: { tone: 'info', icon: CalendarX },
};

/** `isPending` marks a status that the server has not received yet. */
export function AttendanceBadge({ status, isPending = false }) {
  const { t } = useTranslation('attendance');
  const { tone, icon } = STATUS_APPEARANCES[status];
  const label = t(`statuses.${status}`);

  if (!isPending) {
    return <Badge label={label} tone={tone} icon={icon} />;
  }
  return (
    <View accessible role="img" aria-label={t('pendingStatus', { status: label })}>
      <Badge label={label} tone={tone} icon={CloudUpload} />
    </View>
  );
}

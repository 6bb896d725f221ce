import { formatNotification, NOTIFICATION_TYPES } from '@tamis/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDay, formatTime } from '../../utils/dates';
import { STATUS_APPEARANCES } from '../attendance/AttendanceBadge';
import { openNotification } from './openNotification';

const DEFAULT_APPEARANCE = { icon: Bell, tone: 'info' };

export const APPEARANCES_BY_TYPE = {
  attendance_absent: STATUS_APPEARANCES.absent,
  attendance_late: STATUS_APPEARANCES.late,
  attendance_corrected: STATUS_APPEARANCES.present,
  absence_reported: STATUS_APPEARANCES.excused,
  absence_withdrawn: { icon: CalendarCheck, tone: 'success' },
  session_cancelled: { icon: Ban, tone: 'danger' },
  session_restored: { icon: CalendarCheck, tone: 'success' },
  session_changed: { icon: CalendarClock, tone: 'warning' },
  session_assigned: { icon: CalendarCheck, tone: 'info' },
  session_unassigned: { icon: UserRound, tone: 'neutral' },
  annotation_added: { icon: PencilLine, tone: 'info' },
  cancellation_announced: { icon: Ban, tone: 'danger' },
  announcement_added: { icon: Megaphone, tone: 'info' },
  announcement_corrected: { icon: Megaphone, tone: 'warning' },
  physical_programme_added: { icon: Dumbbell, tone: 'info' },
  physical_programme_changed: { icon: Dumbbell, tone: 'info' },
  attachment_added: { icon: Paperclip, tone: 'info' },
  post_added: { icon: Clapperboard, tone: 'info' },
  posts_added: { icon: Clapperboard, tone: 'info' },
  comment_added: { icon: MessageCircle, tone: 'info' },
  call_up_issued: { icon: Trophy, tone: 'warning' },
  call_up_reminder: { icon: Trophy, tone: 'warning' },
  call_up_changed: { icon: Trophy, tone: 'warning' },
  call_up_withdrawn: { icon: Trophy, tone: 'neutral' },
  call_up_answered: { icon: Trophy, tone: 'info' },
  programme_entry_changed: { icon: Trophy, tone: 'info' },
  tournament_changed: { icon: CalendarClock, tone: 'warning' },
  tournament_cancelled: { icon: Ban, tone: 'danger' },
  message_received: { icon: MessageCircle, tone: 'info' },
  account_deletion_requested: { icon: Hourglass, tone: 'warning' },
  account_deletion_declined: { icon: Ban, tone: 'neutral' },
  player_deletion_requested: { icon: Hourglass, tone: 'warning' },
  player_deletion_declined: { icon: Ban, tone: 'neutral' },
  player_erased: { icon: Trash, tone: 'neutral' },
  club_coach_changed: { icon: UserRound, tone: 'info' },
  consent_changed: { icon: Camera, tone: 'info' },
  document_expiring: { icon: FileClock, tone: 'warning' },
  group_created: { icon: UsersRound, tone: 'info' },
  group_member_added: { icon: UsersRound, tone: 'info' },
  share_created: { icon: Eye, tone: 'info' },
  share_revoked: { icon: EyeOff, tone: 'neutral' },
  shared_player_added: { icon: UserPlus, tone: 'success' },
  shared_player_removed: { icon: EyeOff, tone: 'warning' },
  guardian_linked: { icon: UserPlus, tone: 'info' },
  objectives_changed: { icon: Target, tone: 'info' },
  objectives_set: { icon: Target, tone: 'info' },
  player_archived: { icon: Archive, tone: 'neutral' },
  player_restored: { icon: ArchiveRestore, tone: 'success' },
  remark_added: { icon: PenLine, tone: 'info' },
  review_corrected: { icon: FileText, tone: 'info' },
  review_published: { icon: FileText, tone: 'info' },
};

export function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { title, body } = NOTIFICATION_TYPES.includes(notification.type)
    ? formatNotification(notification, { t, formatDate: formatDay, formatTime })
    : { title: t('unknownType.title'), body: t('unknownType.body') };
  const status = (
    <View style={[styles.status, isLargeText && styles.statusLine]}>
      <Text variant="caption" tone="secondary" isTabular>
        {formatTime(notification.created_at)}
      </Text>
      {!notification.read_at && <View accessible role="img" aria-label={t('unread')} style={styles.dot} />}
    </View>
  );

  return (
    <ListRow
      leading={<IconTile {...(APPEARANCES_BY_TYPE[notification.type] ?? DEFAULT_APPEARANCE)} />}
      title={title}
      subtitle={body}
      // A `figure` would also move under a long title, out of the column of unread dots.
      figure={isLargeText && status}
      trailing={!isLargeText && status}
      onPress={() => openNotification(notification)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  status: { alignItems: 'flex-end', gap: spacing.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.link },
}));

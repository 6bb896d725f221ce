import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { AuditSentence } from './AuditSentence';

const DEFAULT_APPEARANCE = { icon: UserRound, tone: 'neutral' };

const APPEARANCES_BY_ACTION = {
  account_created: { icon: UserRoundPlus, tone: 'info' },
  activation_sent: { icon: Mail, tone: 'info' },
  activation_resent: { icon: Mail, tone: 'info' },
  account_activated: { icon: UserRoundCheck, tone: 'success' },
  account_email_changed: { icon: Mail, tone: 'warning' },
  account_email_confirmed: { icon: Mail, tone: 'success' },
  password_changed: { icon: KeyRound, tone: 'neutral' },
  password_reset: { icon: KeyRound, tone: 'neutral' },
  account_suspended: { icon: Ban, tone: 'danger' },
  account_reactivated: { icon: UserRoundCheck, tone: 'success' },
  guardian_linked: { icon: Link2, tone: 'info' },
  guardian_unlinked: { icon: Link2Off, tone: 'neutral' },
  group_created: { icon: UsersRound, tone: 'info' },
  group_member_added: { icon: UsersRound, tone: 'info' },
  group_member_removed: { icon: UsersRound, tone: 'neutral' },
  share_created: { icon: Landmark, tone: 'info' },
  share_revoked: { icon: Landmark, tone: 'neutral' },
  consent_given: { icon: Camera, tone: 'success' },
  consent_refused: { icon: Camera, tone: 'neutral' },
  medical_document_deleted: { icon: Trash, tone: 'neutral' },
  player_archived: { icon: Archive, tone: 'neutral' },
  player_restored: { icon: Archive, tone: 'info' },
  player_exported: { icon: Download, tone: 'info' },
  player_deletion_requested: { icon: Hourglass, tone: 'warning' },
  player_deletion_withdrawn: { icon: Undo2, tone: 'neutral' },
  player_deletion_declined: { icon: Ban, tone: 'neutral' },
  player_erased: { icon: Trash, tone: 'danger' },
  account_deletion_requested: { icon: Hourglass, tone: 'warning' },
  account_deletion_withdrawn: { icon: Undo2, tone: 'neutral' },
  account_deletion_declined: { icon: Ban, tone: 'neutral' },
  account_erased: { icon: Trash, tone: 'danger' },
};

export function AuditRow({ entry }) {
  return (
    <View accessible style={styles.row}>
      <IconTile {...(APPEARANCES_BY_ACTION[entry.action] ?? DEFAULT_APPEARANCE)} />
      <View style={styles.texts}>
        <AuditSentence entry={entry} />
        <Text variant="caption" tone="secondary" isTabular>
          {formatTime(entry.created_at)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
});

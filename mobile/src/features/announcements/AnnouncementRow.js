import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../services/accountStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatPastTime } from '../../utils/dates';
import { formatNameList } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatSessionTitle } from '../sessions/formatters';
import { formatAnnouncementTitle, formatAudience, isActiveCancellation } from './formatters';
import { useIsUnread } from './readReceipts';

export function AnnouncementRow({ announcement, now, onPress }) {
  const { t } = useTranslation('announcements');
  const styles = useStyles();
  const { author_name, body, created_at, is_recipient, read_count, recipient_count } = announcement;
  const account = useAccount();
  const isUnread = useIsUnread(announcement);
  // The row names the addressed children, because the Schedule shows it whichever child is selected.
  const isAboutSomeChildren =
    is_recipient &&
    announcement.player_ids.length > 0 &&
    announcement.player_ids.length < account.players.length;
  // Otherwise the title would seem to cancel a sibling's session that is back on.
  const restoredSessions = isActiveCancellation(announcement)
    ? announcement.sessions.filter((session) => !session.cancelled_at)
    : [];

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {isActiveCancellation(announcement) ? (
        <IconTile icon={Ban} tone="danger" />
      ) : (
        <IconTile icon={Megaphone} />
      )}
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {formatAnnouncementTitle(announcement)}
          </Text>
          {isUnread && <View accessible role="img" aria-label={t('unread')} style={styles.dot} />}
        </View>
        <Text variant="caption" numberOfLines={2}>
          {body.replace(/\s*\n\s*/g, ' ')}
        </Text>
        <Text variant="caption" tone="secondary">
          {[author_name, formatPastTime(created_at, now)].filter(Boolean).join(' · ')}
        </Text>
        {isAboutSomeChildren && (
          <IconLabel icon={UsersRound} tone="link" label={formatAudience(announcement, account)} />
        )}
        {restoredSessions.length > 0 && (
          <IconLabel
            icon={CalendarCheck}
            tone="success"
            label={t('cancellation.restoredSessions', {
              count: restoredSessions.length,
              names: formatNameList(restoredSessions.map(formatSessionTitle)),
            })}
          />
        )}
        <OrganisationLabel record={announcement} />
        {recipient_count > 0 && (
          <IconLabel
            icon={CheckCheck}
            tone="link"
            label={t('receipts.summary', { read_count, recipient_count })}
          />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.link },
}));

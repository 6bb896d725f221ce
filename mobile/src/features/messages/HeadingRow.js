import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useServerNow } from '../../services/serverClock';
import { createThemedStyles, spacing } from '../../theme';
import { formatDate, formatRelativeDay } from '../../utils/dates';
import { formatThreadTitle } from '../threads/formatters';
import { formatSenderName } from './formatters';

const CLOCK_INTERVAL_MS = 60_000;

/** What precedes a run of one sender's messages: its day, the start of the unread ones, and the name. */
export function HeadingRow({ thread, row: { message, isOwn, isNewDay, isFirstUnread } }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const isNamedByTitle = thread.participants.length <= 2 && message.sender_name === formatThreadTitle(thread);

  return (
    <View style={styles.heading}>
      {isNewDay && <DayLabel timestamp={message.sent_at} />}
      {isFirstUnread && (
        <View style={styles.divider}>
          <View style={styles.rule} />
          <Text role="heading" variant="captionStrong" tone="link">
            {t('unreadDivider')}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
      {!isOwn && !isNamedByTitle && (
        <Text variant="captionStrong" tone="secondary" numberOfLines={1} style={styles.sender}>
          {formatSenderName(message, isOwn)}
        </Text>
      )}
    </View>
  );
}

function DayLabel({ timestamp }) {
  const styles = useStyles();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const isRecent = dayjs(now).diff(timestamp, 'month') < 6;

  return (
    <Text isCentered role="heading" variant="caption" tone="secondary" style={styles.day}>
      {isRecent ? formatRelativeDay(timestamp, now) : formatDate(timestamp)}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { paddingTop: spacing.sm },
  day: { paddingBottom: spacing.md, paddingTop: spacing.xs },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.link, opacity: 0.3 },
  sender: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
}));

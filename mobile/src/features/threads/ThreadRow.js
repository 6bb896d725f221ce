import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StrongText } from '../../components/StrongText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useAccount } from '../../services/accountStore';
import { useDraftStore } from '../../services/drafts';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatPastTime } from '../../utils/dates';
import { formatBadgeCount } from '../../utils/numbers';
import { useHistoryPrefetch } from '../messages/hooks';
import { useUnsentMessages } from '../messages/unsentMessages';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatContent, formatLastMessage, formatThreadSubtitle, formatThreadTitle } from './formatters';
import { ThreadAvatar } from './ThreadAvatar';

/** A row of a ListGroup that opens `thread`. */
export function ThreadRow({ thread, now }) {
  const { t } = useTranslation('threads');
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: threadId, unread_count } = thread;
  const isUnread = unread_count > 0;
  useHistoryPrefetch(thread);

  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Thread', { threadId })}>
      <ThreadAvatar thread={thread} />
      <View style={styles.texts}>
        <View style={!isLargeText && styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={!isLargeText && styles.fill}>
            {formatThreadTitle(thread)}
          </Text>
          {thread.last_message && (
            <Text
              isTabular
              variant={isUnread ? 'captionStrong' : 'caption'}
              tone={isUnread ? 'link' : 'secondary'}
            >
              {formatPastTime(thread.last_activity_at, now)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {formatThreadSubtitle(thread)}
        </Text>
        <OrganisationLabel record={thread} />
        <View style={[styles.line, styles.previewLine]}>
          <Preview thread={thread} />
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={t('unreadCount', { count: unread_count })}
              style={styles.badge}
            >
              <Text isTabular isCentered variant="badge" tone="onPrimary" maxFontSizeMultiplier={1.2}>
                {formatBadgeCount(unread_count)}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

/** Returns the `text` that sums up `thread`, with a `label` and its `tone` if that text is unsent. */
function useThreadPreview(thread) {
  const { t } = useTranslation('threads');
  const account = useAccount();
  const draft = useDraftStore((drafts) => drafts.messages[thread.id]);
  const unsentMessage = useUnsentMessages().findLast(({ thread_id }) => thread_id === thread.id);

  if (thread.unread_count === 0 && unsentMessage) {
    const [status, tone] = unsentMessage.errorCode ? ['failed', 'danger'] : ['sending', 'secondary'];
    return {
      label: t(`messages:status.${status}`),
      tone,
      text: formatContent(unsentMessage),
    };
  }
  if (thread.unread_count === 0 && draft && !thread.is_closed) {
    return { label: t('draft'), tone: 'warning', text: draft };
  }
  return {
    text: thread.last_message ? formatLastMessage(thread, account) : t('messages:emptyTitle'),
  };
}

function Preview({ thread }) {
  const styles = useStyles();
  const { label, tone, text } = useThreadPreview(thread);

  return (
    <Text tone={thread.unread_count > 0 ? 'default' : 'secondary'} numberOfLines={2} style={styles.fill}>
      {label && <StrongText tone={tone}>{`${label} · `}</StrongText>}
      {text}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  previewLine: { marginTop: 2 },
  fill: { flex: 1 },
  badge: {
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

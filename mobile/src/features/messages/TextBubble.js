import { useTranslation } from 'react-i18next';
import { LinkedText } from '../../components/LinkedText';
import { Text } from '../../components/Text';
import { createThemedStyles, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';
import { Bubble } from './Bubble';
import { formatSenderName } from './formatters';

export function TextBubble({ message, isOwn, onLongPress }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const time = formatTime(message.sent_at);

  return (
    <Bubble
      // Not a button: a tap does nothing, and the text may hold links.
      role="article"
      isOwn={isOwn}
      aria-label={t('bubbleLabel', { name: formatSenderName(message, isOwn), time, content: message.body })}
      style={[styles.bubble, isOwn && styles.ownBubble]}
      onLongPress={onLongPress}
    >
      <LinkedText
        tone={isOwn ? 'onPrimary' : 'default'}
        linkTone={isOwn ? 'onPrimary' : 'link'}
        style={styles.body}
        onLinkLongPress={onLongPress}
      >
        {message.body}
      </LinkedText>
      <Text isTabular variant="micro" tone={isOwn ? 'onHeroSecondary' : 'secondary'} style={styles.time}>
        {time}
      </Text>
    </Bubble>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The time follows a short text on its line, and wraps under a long one.
  bubble: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  ownBubble: { borderColor: colors.primary, backgroundColor: colors.primary },
  body: { maxWidth: '100%' },
  time: { marginLeft: 'auto' },
}));

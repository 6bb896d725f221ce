import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { SkeletonFrame } from '../../components/Skeleton';
import { createThemedStyles, radii, spacing } from '../../theme';

const SKELETON_BUBBLES = [
  { width: '72%', height: 62 },
  { width: '55%', height: 42, alignSelf: 'flex-end' },
  { width: '45%', height: 42 },
  { width: '66%', height: 62 },
  { width: '60%', height: 42, alignSelf: 'flex-end' },
];

/** Replaces the message list. As a ScrollView, it also closes the keyboard on a tap. */
export function StateContainer({ children }) {
  const styles = useStyles();
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

/** Explains why `query`, for a thread or its messages, has no data. */
export function ConversationFallback({ query }) {
  const { t } = useTranslation('threads');

  return (
    <StateContainer>
      <QueryFallback
        query={query}
        unavailableProps={{
          icon: MessageCircleOff,
          title: t('removed.title'),
          message: t('removed.message'),
        }}
        skeleton={<ConversationSkeleton />}
      />
    </StateContainer>
  );
}

function ConversationSkeleton() {
  const styles = useStyles();

  return (
    <View style={styles.skeleton}>
      <SkeletonFrame>
        {SKELETON_BUBBLES.map((shape, index) => (
          <View key={index} style={[styles.bubble, shape]} />
        ))}
      </SkeletonFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.lg },
  bubble: { borderRadius: radii.card, backgroundColor: colors.border },
}));

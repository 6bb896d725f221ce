import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { Conversation } from '../../features/messages/Conversation';
import { ConversationFallback } from '../../features/messages/ConversationFallback';
import { useMessageHistory } from '../../features/messages/hooks';
import { MessageComposer } from '../../features/messages/MessageComposer';
import { useVisibleThread } from '../../features/messages/visibleThread';
import { OrganisationLabel } from '../../features/organisations/OrganisationLabel';
import { formatThreadSubtitle, formatThreadTitle } from '../../features/threads/formatters';
import { useThread } from '../../features/threads/hooks';
import { ParticipantsButton } from '../../features/threads/ParticipantsButton';
import { ThreadOpener } from '../../features/threads/ThreadOpener';
import { spacing } from '../../theme';

/** Takes a `threadId`, or the `playerId` and `staffId` of a direct thread that may not exist yet. */
export function ThreadScreen({ navigation, route }) {
  const { threadId, playerId, staffId } = route.params;

  if (!threadId) {
    return <ThreadOpener playerId={playerId} staffId={staffId} />;
  }
  return <ExistingThreadScreen key={threadId} navigation={navigation} threadId={threadId} />;
}

function ExistingThreadScreen({ navigation, threadId }) {
  const { t } = useTranslation('threads');
  const threadQuery = useThread(threadId);
  const historyQuery = useMessageHistory(threadId);
  const isVisible = useVisibleThread(threadId);
  const thread = threadQuery.data;

  if (!thread) {
    return (
      <Screen title={t('conversation')}>
        <ConversationFallback query={threadQuery} />
      </Screen>
    );
  }
  const closedBanner = (
    <Banner
      isActionBelow
      tone="neutral"
      icon={Lock}
      message={t(thread.group_id ? 'closed.group' : 'closed.direct')}
      actionLabel={t('closed.action')}
      onAction={() => navigation.replace('ThreadRecipients', { playerId: thread.player_id })}
    />
  );
  return (
    <Screen
      title={formatThreadTitle(thread)}
      subtitle={formatThreadSubtitle(thread)}
      actions={<ParticipantsButton thread={thread} />}
      footer={thread.is_closed ? closedBanner : <MessageComposer thread={thread} />}
    >
      <View style={styles.organisation}>
        <OrganisationLabel record={thread} />
      </View>
      <Conversation thread={thread} historyQuery={historyQuery} isVisible={isVisible} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  organisation: { alignItems: 'center', paddingHorizontal: spacing.lg },
});

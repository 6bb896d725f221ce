import { findParticipant } from '@tamis/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';
import { ConversationFallback, StateContainer } from './ConversationFallback';
import { hasOlderMessages } from './history';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageList } from './MessageList';
import { applyUnsentChanges, buildRows } from './rows';
import { useDeletedMessageIds, useRefusalAcknowledgement, useUnsentMessages } from './unsentMessages';

function useMessages(threadId, history) {
  const unsentMessages = useUnsentMessages();
  const deletedIds = useDeletedMessageIds();
  return useMemo(() => {
    const threadMessages = unsentMessages.filter(({ thread_id }) => thread_id === threadId);
    return applyUnsentChanges(history, threadMessages, deletedIds);
  }, [deletedIds, history, threadId, unsentMessages]);
}

/** The messages of `thread`, in every state. It fills a Screen. */
export function Conversation({ thread, historyQuery, isVisible }) {
  const { t } = useTranslation('messages');
  const accountId = useAccount().id;
  const history = historyQuery.data;
  const messages = useMessages(thread.id, history);
  useRefusalAcknowledgement(messages, isVisible);
  const [selectedId, setSelectedId] = useState(null);
  // The divider stays where the unread messages began when the thread was opened.
  const [readSequence] = useState(() =>
    thread.unread_count > 0 ? findParticipant(thread, accountId).read_sequence : Infinity,
  );
  const hasOlder = !history || hasOlderMessages(history);
  const rows = useMemo(
    () => buildRows({ thread, messages, accountId, readSequence, hasOlder }),
    [accountId, hasOlder, messages, readSequence, thread],
  );
  const selectedMessage =
    selectedId && messages.find(({ id, deleted_at }) => id === selectedId && !deleted_at);

  if (messages.length === 0 && !history) {
    return <ConversationFallback query={historyQuery} />;
  }
  if (messages.length === 0) {
    const message = !thread.is_closed && t('emptyMessage', { name: thread.player.first_name });
    return (
      <StateContainer>
        <EmptyState icon={MessageCircle} title={t('emptyTitle')} message={message} />
      </StateContainer>
    );
  }
  return (
    <>
      <MessageList
        thread={thread}
        historyQuery={historyQuery}
        rows={rows}
        isVisible={isVisible}
        onSelectMessage={setSelectedId}
      />
      {selectedMessage && (
        <MessageActionSheet thread={thread} message={selectedMessage} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { cacheRecord } from '../../services/queryClient';
import { ConversationFallback } from '../messages/ConversationFallback';
import { useDirectThread } from './hooks';

/** Fills the route Thread until the server returns the id of the thread of `playerId` and `staffId`. */
export function ThreadOpener({ playerId, staffId }) {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const threadQuery = useDirectThread({ playerId, staffId });
  const thread = threadQuery.data;

  useEffect(() => {
    if (!thread) return;
    cacheRecord('threads', thread);
    navigation.setParams({ threadId: thread.id });
  }, [navigation, thread]);

  return (
    <Screen title={t('conversation')}>
      {threadQuery.error?.code === 'PARTICIPANT_NOT_ELIGIBLE' ? (
        <EmptyState
          icon={MessageCircleOff}
          title={t('unreachable.title')}
          message={t('unreachable.message')}
          actionLabel={t('unreachable.action')}
          onAction={() => navigation.replace('ThreadRecipients', { playerId })}
        />
      ) : (
        <ConversationFallback query={threadQuery} />
      )}
    </Screen>
  );
}

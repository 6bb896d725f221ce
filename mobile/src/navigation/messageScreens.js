import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCounts } from '../features/threads/hooks';
import { ThreadRecipientsScreen } from '../screens/messages/ThreadRecipientsScreen';
import { ThreadScreen } from '../screens/messages/ThreadScreen';
import { formatBadgeCount } from '../utils/numbers';
import { createTabOptions, Stack } from './navigators';

export const messageScreens = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} getId={({ params }) => params.threadId} />
    <Stack.Screen name="ThreadRecipients" component={ThreadRecipientsScreen} />
  </>
);

export function useMessagesTabOptions(audience) {
  const { t } = useTranslation('threads');
  const unreadCount = useUnreadMessageCounts()[audience];
  return {
    ...createTabOptions(t('title'), MessageCircle),
    tabBarAccessibilityLabel: t('tabLabel', { count: unreadCount }),
    tabBarBadge: unreadCount > 0 ? formatBadgeCount(unreadCount) : undefined,
  };
}

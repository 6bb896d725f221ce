import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { confirmNavigatorChange, hasActiveDiscardGuard } from '../../components/form/useDiscardGuard';
import { getAudience, useAccountStore } from '../../services/accountStore';
import { useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { isThreadVisible } from '../messages/visibleThread';
import { fetchNotificationPage, fetchUnreadCount, markAllNotificationsRead } from './api';
import { getTargetAudience, openNotification } from './openNotification';

export function useNotifications() {
  return useCursorList({ queryKey: ['notifications', 'list'], fetchPage: fetchNotificationPage });
}

export function useUnreadNotificationCount() {
  const query = useQuery({ queryKey: ['notifications', 'unread-count'], queryFn: fetchUnreadCount });
  return query.data ?? 0;
}

export function useMarkAllRead() {
  return useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => invalidateResources(['notifications']),
  });
}

function isForSignedInAccount(pushData) {
  const { account } = useAccountStore.getState();
  return account !== null && pushData.account_id === account.id;
}

function shouldShowPush(pushData) {
  return isForSignedInAccount(pushData) && !isThreadVisible(pushData.subject_id);
}

async function openPush(dialogs, pushData) {
  const isDiscardingChanges = getTargetAudience(pushData) !== getAudience() && hasActiveDiscardGuard();
  if (!isDiscardingChanges || (await confirmNavigatorChange(dialogs))) {
    openNotification({ ...pushData, id: pushData.notification_id });
  }
}

/** Presents and opens the signed-in account's pushes, and ignores those of any other account. */
export function usePushHandlers() {
  const { dialogs, pushNotifications } = useAdapters();
  const { t } = useTranslation('notifications');
  const channelName = t('channelName');

  useEffect(() => {
    pushNotifications.setChannelName(channelName);
  }, [pushNotifications, channelName]);

  useEffect(() => {
    pushNotifications.setForegroundFilter(shouldShowPush);
    return pushNotifications.addTapListener((pushData) => {
      if (isForSignedInAccount(pushData)) {
        openPush(dialogs, pushData);
      }
    });
  }, [dialogs, pushNotifications]);
}

import { useEffect } from 'react';
import { useOpenedNotificationStore } from '../features/notifications/openNotification';
import { useAudience } from '../services/accountStore';
import { navigationRef } from './navigators';

function getNotificationRoute({ audience, session_id }) {
  const params = { sessionId: session_id || undefined };
  if (audience === 'family') {
    return {
      name: 'Family',
      params: { screen: 'FamilyTabs', pop: true, params: { screen: 'Schedule', params } },
    };
  }
  if (session_id) {
    return { name: 'Staff', params: { screen: 'Roster', initial: false, params } };
  }
  return { name: 'Staff', params: { screen: 'StaffTabs', pop: true } };
}

/** Shows the screen of the notification passed to `openNotification`. */
export function useNotificationNavigation(isNavigationReady) {
  const audience = useAudience();
  const notification = useOpenedNotificationStore((state) => state.notification);

  useEffect(() => {
    if (!isNavigationReady || !notification) {
      return;
    }
    useOpenedNotificationStore.setState({ notification: null });
    // The audiences differ when the account has since lost its staff role or its family links.
    if (notification.audience === audience) {
      const { name, params } = getNotificationRoute(notification);
      navigationRef.navigate(name, params, { pop: true });
    }
  }, [audience, isNavigationReady, notification]);
}

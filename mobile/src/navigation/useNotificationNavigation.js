import { useEffect } from 'react';
import { useOpenedNotificationStore } from '../features/notifications/openNotification';
import { useAudience } from '../services/accountStore';
import { navigationRef } from './navigators';
import { getNotificationRoute } from './notificationRoutes';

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

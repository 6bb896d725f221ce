import { create } from 'zustand';
import { selectAudience, selectPlayer } from '../../services/accountStore';
import { ignoreError } from '../../services/async';
import { invalidateResources } from '../../services/queryClient';
import { markNotificationRead } from './api';

/** Holds an opened notification until its audience's navigator is mounted and has shown its screen. */
export const useOpenedNotificationStore = create(() => ({ notification: null }));

/** Opens an inbox row or a tapped push: marks it read, then shows its subject for the right child. */
export function openNotification(notification) {
  if (!notification.read_at) {
    markNotificationRead(notification.id)
      .then(() => invalidateResources(['notifications']))
      .catch(ignoreError);
  }
  selectAudience(notification.audience);
  if (notification.audience === 'family' && notification.player_id) {
    selectPlayer(notification.player_id);
  }
  useOpenedNotificationStore.setState({ notification });
}

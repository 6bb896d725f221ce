import { create } from 'zustand';
import { getAudience, selectAudience, selectPlayer } from '../../services/accountStore';
import { ignoreError } from '../../services/async';
import { invalidateResources } from '../../services/queryClient';
import { markNotificationRead } from './api';

const ANNOUNCEMENT_TYPES = ['announcement_added', 'announcement_corrected'];

/** Holds an opened notification until its audience's navigator is mounted and has shown its screen. */
export const useOpenedNotificationStore = create(() => ({ notification: null }));

/** Returns the audience in whose tabs `notification` opens. An announcement reads the same in both. */
export function getTargetAudience({ type, audience }) {
  return ANNOUNCEMENT_TYPES.includes(type) ? getAudience() : audience;
}

/** Opens an inbox row or a tapped push: marks it read, then shows its subject for the right child. */
export function openNotification(notification) {
  if (!notification.read_at) {
    markNotificationRead(notification.id)
      .then(() => invalidateResources(['notifications']))
      .catch(ignoreError);
  }
  const audience = getTargetAudience(notification);
  selectAudience(audience);
  if (audience === 'family' && notification.player_id) {
    selectPlayer(notification.player_id);
  }
  useOpenedNotificationStore.setState({ notification: { ...notification, audience } });
}

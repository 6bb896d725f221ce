import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useQueueStore } from '../../services/offlineQueue';
import { overlaySession } from './overlay';
import { enqueueAttendanceChanges, indexPendingUpdates } from './queueItems';

/** Returns a function that applies the unsent changes to a session's `players`. */
export function useSessionOverlay() {
  const items = useQueueStore((queue) => queue.items);
  const listPendingUpdates = useMemo(() => indexPendingUpdates(items), [items]);
  return useCallback((session) => overlaySession(session, listPendingUpdates), [listPendingUpdates]);
}

/**
 * Returns a mutation of `[{ session, player, status, reason, source }]`, where `player` is an entry of
 * `session.players`. It succeeds once the changes are stored on the phone, online or not.
 */
export function useQueueAttendance() {
  return useMutation({ mutationFn: enqueueAttendanceChanges });
}

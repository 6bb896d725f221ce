import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ignoreError } from '../../services/async';
import { useIsAppActive } from '../../services/useIsAppActive';

const visibleThreadIds = new Set();

export function isThreadVisible(threadId) {
  return visibleThreadIds.has(threadId);
}

/** Returns whether the thread's screen is focused in the active app. While it is, its pushes are not shown. */
export function useVisibleThread(threadId) {
  const { pushNotifications } = useAdapters();
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;

  useEffect(() => {
    if (!isVisible) return undefined;
    visibleThreadIds.add(threadId);
    pushNotifications.dismissPushes((pushData) => pushData.subject_id === threadId).catch(ignoreError);
    return () => visibleThreadIds.delete(threadId);
  }, [isVisible, pushNotifications, threadId]);

  return isVisible;
}

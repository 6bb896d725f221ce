import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns whether the app is in the foreground and receives input. */
export function useIsAppActive() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

import { createContext, useContext, useLayoutEffect } from 'react';
import { useConnectionStatus } from '../services/connectivity';

// A screen offers Retry once: in its error state, or else in the connection banner, or else in a failed section.

/** Holds the setter of the enclosing Screen's number of error states that offer Retry. */
export const SetRetryCountContext = createContext(null);

/** Hides the enclosing Screen's retry banner while `hasRetry`. */
export function useReplaceRetryBanner(hasRetry) {
  const setRetryCount = useContext(SetRetryCountContext);

  useLayoutEffect(() => {
    if (!hasRetry || !setRetryCount) return undefined;
    setRetryCount((count) => count + 1);
    return () => setRetryCount((count) => count - 1);
  }, [hasRetry, setRetryCount]);
}

/** Tells whether the enclosing Screen already offers Retry. A sheet has no enclosing Screen. */
export function useHasScreenRetry() {
  const isInScreen = useContext(SetRetryCountContext) !== null;
  return useConnectionStatus() === 'degraded' && isInScreen;
}

import { createStore } from 'zustand';
import { ignoreError } from './async';
import { runNowAndOnResume } from './connectivity';

// A socket that connects refetches every query, so a refetch made while it opens would be sent twice.
const deferralStore = createStore(() => false);

export function setRefetchesDeferred(isDeferred) {
  deferralStore.setState(isDeferred);
}

export function canRefetch() {
  return !deferralStore.getState();
}

/** Runs the async `prefetch` now and on every resume, or once refetches are allowed. Returns a stop function. */
export function startPrefetch(prefetch) {
  const prefetchIfAllowed = async () => canRefetch() && prefetch();
  const stopFunctions = [
    runNowAndOnResume(prefetchIfAllowed),
    deferralStore.subscribe(() => prefetchIfAllowed().catch(ignoreError)),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

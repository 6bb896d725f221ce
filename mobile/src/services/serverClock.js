import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { ignoreError } from './async';
import { readJson, writeJson } from './storage';

const STORAGE_KEY = 'clockOffsetMs';
const DEFAULT_TICK_INTERVAL_MS = 10_000;

// The Date header is truncated to seconds and delayed by the network: a smaller change is jitter.
const MIN_OFFSET_CHANGE_MS = 2_000;

const useClockStore = create(() => ({ offsetMs: 0 }));

export async function restoreClockOffset() {
  useClockStore.setState({ offsetMs: (await readJson(STORAGE_KEY)) ?? 0 });
}

export function updateClockOffset(dateHeader) {
  const offsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) >= MIN_OFFSET_CHANGE_MS) {
    useClockStore.setState({ offsetMs });
    writeJson(STORAGE_KEY, offsetMs).catch(ignoreError);
  }
}

/** Returns the device's time as a Date, corrected by the last known offset from the server's clock. */
export function getServerNow() {
  return new Date(Date.now() + useClockStore.getState().offsetMs);
}

/** Returns `getServerNow()`, and renders again every `intervalMs` and on return to the foreground. */
export function useServerNow(intervalMs = DEFAULT_TICK_INTERVAL_MS) {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = () => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromOffset = useClockStore.subscribe(updateNow);
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromOffset();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return now;
}

import { useEffect, useState } from 'react';
import { getServerNow, useServerNow } from '../../services/serverClock';

const TICK_INTERVAL_MS = 60_000;

/** `useServerNow`, which also renders again at the very `deadline` of each of `records`. */
export function useDeadlineClock(records = []) {
  const tickTime = useServerNow(TICK_INTERVAL_MS).getTime();
  const [lastDeadlineTime, setLastDeadlineTime] = useState(0);
  const time = Math.max(tickTime, lastDeadlineTime);
  const deadlineTimes = records.map((record) => Date.parse(record.deadline));
  const nextDeadlineTime = Math.min(...deadlineTimes.filter((deadlineTime) => deadlineTime > time));

  useEffect(() => {
    // A later tick sets the timer of a distant deadline: setTimeout overflows after 24 days.
    if (nextDeadlineTime - tickTime > 2 * TICK_INTERVAL_MS) return undefined;
    const delayMs = Math.max(nextDeadlineTime - getServerNow(), 0);
    const timer = setTimeout(() => setLastDeadlineTime(nextDeadlineTime), delayMs);
    return () => clearTimeout(timer);
  }, [nextDeadlineTime, tickTime]);

  return new Date(time);
}

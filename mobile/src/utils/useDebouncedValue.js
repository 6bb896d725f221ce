import { useEffect, useState } from 'react';

const DEFAULT_DELAY_MS = 250;

/** Returns `value` once it has stayed unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs = DEFAULT_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);

  return debouncedValue;
}

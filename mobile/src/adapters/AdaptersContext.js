import { createContext, useContext } from 'react';

/** Holds the platform adapters that the entry point passes to `App`. */
export const AdaptersContext = createContext(null);

export function useAdapters() {
  return useContext(AdaptersContext);
}

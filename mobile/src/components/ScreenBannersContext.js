import { createContext } from 'react';

/** Holds the element that every Screen renders under its header, such as the offline banner. */
export const ScreenBannersContext = createContext(null);

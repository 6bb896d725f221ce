import { createContext } from 'react';

/** Holds `renderBanners({ isNetworkRequired, hasOwnRetry })`, whose result every Screen shows under its header. */
export const ScreenBannersContext = createContext(null);

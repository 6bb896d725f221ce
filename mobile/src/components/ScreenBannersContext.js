import { createContext } from 'react';

/** Holds `renderBanners({ isNetworkRequired })`, whose result every Screen shows under its header. */
export const ScreenBannersContext = createContext(null);

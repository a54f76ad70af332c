import { createContext } from 'react';

/** An element that every screen shows below its header. */
export const ScreenBannerContext = createContext(null);

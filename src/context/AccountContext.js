import { createContext } from 'react';

/** Provided by the root navigator, so that a role's screens unmount before the account is gone. */
export const AccountContext = createContext(null);

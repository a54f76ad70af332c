import { createContext, useContext } from 'react';

/** The services that the entry point hands in. docs/architecture.md lists their interfaces. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}

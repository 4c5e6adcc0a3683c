/** The adapters that an entry point hands to the app. docs/architecture.md lists them. */
import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}

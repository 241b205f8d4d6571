import { createContext, use } from 'react';

export const RuntimeContext = createContext(null);

/** The services and long-lived parts made in store/index.js. */
export default function useRuntime() {
  return use(RuntimeContext);
}

import { createContext } from 'react';

/** Whether the server is out of reach. */
export const OfflineContext = createContext(false);

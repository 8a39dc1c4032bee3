import { createContext } from 'react';

/** True within a screen that stays mounted below another one. */
export const IsScreenCoveredContext = createContext(false);

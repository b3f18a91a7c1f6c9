import { createContext } from 'react';

/** Closes the database and opens the recovery screen. Null until a statement has found damage. */
export const RecoveryContext = createContext<(() => void) | null>(null);

import { createContext } from 'react';

/** Whether screens should show that something is wrong with the save. */
export const SaveAlertContext = createContext(false);

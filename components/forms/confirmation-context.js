import { createContext, use } from 'react';

export const ConfirmationContext = createContext(null);

/** Returns a function that opens a ConfirmationSheet, given its props. */
export function useRequestConfirmation() {
    return use(ConfirmationContext);
}

// Asks the user a question in a dialog over the current screen or sheet.
import { createContext, use } from 'react';

export const AskContext = createContext(null);

/**
 * `ask({ title, hasChanged, figures, message, body, choices, cancelLabel })` resolves to the `value` of the
 * choice taken, or to undefined.
 * The first of `choices`, each `{ label, value, kind }`, is the main one. A `body` that answers
 * by itself is a function of `onAnswer`.
 */
export const useAsk = () => use(AskContext);

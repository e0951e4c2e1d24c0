// Whether a dialog lies over the screen or sheet that reads this.
import { createContext } from 'react';

export const UnderDialog = createContext(false);

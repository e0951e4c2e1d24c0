// Whether a page is the top one of the current tab. Under a sheet it still is.
import { createContext } from 'react';

export const InSight = createContext(true);

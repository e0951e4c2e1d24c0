// Whether a page should draw. Only the browser ever says no: see `sceneLayouts.web`.
import { createContext } from 'react';

export const OnShow = createContext(true);

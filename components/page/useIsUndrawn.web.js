// In the browser a covered page stops drawing, and keeps its state. Left in place it could still be
// tabbed to; with `display: none` its list would measure every row as empty and draw them all.
import { use } from 'react';

import { InSight } from './InSight';

export const useIsUndrawn = () => !use(InSight);

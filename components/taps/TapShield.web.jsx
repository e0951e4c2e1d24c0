// In the browser one shield lies over every sheet, and leaves the focus where it is.
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';

import { lastTap } from './lastTap';

export function TapShield() {
  const spot = useStore(lastTap);
  return (
    spot &&
    createPortal(
      <div
        data-testid="tap-shield"
        onMouseDown={(event) => event.preventDefault()}
        style={{ ...spot, position: 'fixed', zIndex: 10_000 }}
      />,
      document.body,
    )
  );
}

// A browser would start to scroll under a dragging finger, and so cancel the drag.
import { useEffect } from 'react';

export function useScrollLock(liveSpan) {
  useEffect(() => {
    const hold = (event) => liveSpan.get() && event.cancelable && event.preventDefault();
    document.addEventListener('touchmove', hold, { passive: false });
    return () => document.removeEventListener('touchmove', hold);
  }, [liveSpan]);
}

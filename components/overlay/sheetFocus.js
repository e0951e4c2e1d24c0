// Takes a screen reader into a sheet as it opens, and back to the control that opened it.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

let lastPressed;

export const notePressed = (view) => void (lastPressed = view);

function focusOn(view) {
  // The opener may be gone, such as the row of an entry just deleted.
  if (view && view.isConnected !== false) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Gives the ref for the sheet's heading. */
export function useSheetFocus() {
  const heading = useRef(null);
  useEffect(() => {
    const opener = lastPressed;
    focusOn(heading.current);
    return () => focusOn(opener);
  }, []);
  return heading;
}

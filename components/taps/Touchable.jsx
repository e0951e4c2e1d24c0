// Anything that can be tapped. It shows the press, takes a double tap as one, and ignores taps while
// its action is running.
import { useEffect, useRef, useState } from 'react';

import { shared } from '@/constants/styles';

import { notePressed } from '../overlay/sheetFocus';
import { claimTap } from './lastTap';
import { Pressable } from './Pressable';

/** `repeats` is for a control that is meant to be tapped several times, such as an arrow. */
export function Touchable({ onPress, repeats, role = 'button', disabled, style, ...props }) {
  const view = useRef(null);
  const isLocked = useRef(false);
  const [running, setRunning] = useState(null);

  // Unlocked only once the action's result is on screen, by when a closing sheet has gone.
  useEffect(() => {
    if (running === null) isLocked.current = false;
  }, [running]);
  useEffect(() => {
    running?.finally(() => setRunning(null));
  }, [running]);

  function press({ nativeEvent }) {
    if (!claimTap(nativeEvent, repeats) || isLocked.current) return;
    notePressed(view.current);
    const result = onPress();
    if (typeof result?.then !== 'function') return;
    isLocked.current = true;
    setRunning(result);
  }

  return (
    <Pressable
      ref={view}
      role={role}
      onPress={press}
      // Always given: Android re-enables a view only when told to.
      disabled={Boolean(disabled)}
      style={({ pressed }) => [style, pressed && shared.pressed]}
      {...props}
    />
  );
}

// Anything that can be tapped. It shows the press, and ignores taps while its action is running.
import { useEffect, useRef, useState } from 'react';

import { shared } from '@/constants/styles';

import { notePressed } from './overlay/sheetFocus';
import { Pressable } from './Pressable';

export function Touchable({ onPress, role = 'button', disabled, style, ...props }) {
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

  function press() {
    if (isLocked.current) return;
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

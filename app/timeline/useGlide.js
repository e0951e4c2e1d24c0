// Whether the grid is still moving after a fling. A touch then only stops it.
import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

const STILL_MS = 100;
// A jump to the day's work is one or two scroll events; a glide is a run of them.
const EVENTS_IN_GLIDE = 3;

export function useGlide() {
  const isGliding = useSharedValue(false);
  const run = useRef({ count: 0, timer: null });
  useEffect(() => () => clearTimeout(run.current.timer), []);

  function note(count) {
    clearTimeout(run.current.timer);
    run.current = { count, timer: count > 0 ? setTimeout(() => note(0), STILL_MS) : null };
    isGliding.set(count >= EVENTS_IN_GLIDE);
  }

  return { isGliding, onScroll: () => note(run.current.count + 1) };
}

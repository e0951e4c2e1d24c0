// The spot of the last tap, for half a second. A second tap there is the other half of a double
// tap, and must not act on whatever has appeared under the finger.
import { createStore } from 'zustand/vanilla';

const DOUBLE_TAP_MS = 500;
// How far a finger drifts between the two taps, while staying clear of the next target's middle.
const REACH = 24;

/** `{ left, top, width, height }` on the screen, or null. */
export const lastTap = createStore(() => null);
let timer;

const covers = ({ left, top, width, height }, x, y) =>
  x >= left && x < left + width && y >= top && y < top + height;

/** Whether a tap counts. Unless its control `repeats`, the spot is then closed to the next one. */
export function claimTap({ pageX: x, pageY: y }, repeats) {
  // A keyboard or a screen reader presses at no spot.
  if (!x && !y) return true;
  // A tap that came before the shield was drawn gets this far.
  const spot = lastTap.getState();
  if (spot && covers(spot, x, y)) return false;
  if (repeats) return true;
  lastTap.setState({ left: x - REACH, top: y - REACH, width: 2 * REACH, height: 2 * REACH }, true);
  clearTimeout(timer);
  timer = setTimeout(() => lastTap.setState(null, true), DOUBLE_TAP_MS);
  return true;
}

// The system's Reduce Motion setting, kept at hand so that nothing has to wait for it.
import { AccessibilityInfo } from 'react-native';

let isReduced = true;
const note = (value) => void (isReduced = value);

/** False until the system has answered. */
export const allowsMotion = () => !isReduced;

/** Returns a function that stops it. */
export function watchMotion() {
  AccessibilityInfo.isReduceMotionEnabled().then(note);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', note);
  return () => {
    subscription?.remove();
    note(true);
  };
}

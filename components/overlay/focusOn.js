// Moves a screen reader to a view.
import { AccessibilityInfo } from 'react-native';

export const focusOn = (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus');

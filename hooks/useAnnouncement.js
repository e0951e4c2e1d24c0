// Phones give `role="status"` no meaning, so what changes is spoken by a call.
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it changes, and also at first if it `isNews`. */
export function useAnnouncement(text, { isNews } = {}) {
  const spoken = useRef(isNews ? null : text);
  useEffect(() => {
    if (text && text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}

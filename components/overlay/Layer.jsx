// Lies over the whole screen and holds a screen reader's focus. It is a plain view and not a native
// modal, because iOS cannot reliably present or dismiss two of those at once.
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';

import { TapShield } from '../taps/TapShield';

export function Layer({ onClose, children }) {
  useBackButton(onClose);
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
      {/* iOS presents a sheet above the root view, and so above the root's shield. */}
      <TapShield />
    </View>
  );
}

// Covers the spot of the last tap. Its parent must fill the screen.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { lastTap } from './lastTap';

export function TapShield() {
  const spot = useStore(lastTap);
  return (
    spot && (
      <View
        testID="tap-shield"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({ shield: { position: 'absolute' } });

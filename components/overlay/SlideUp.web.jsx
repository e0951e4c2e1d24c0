// In the browser the slide is a CSS animation.
import { StyleSheet, View } from 'react-native';

import { allowsMotion } from '@/services/motion';

export function SlideUp({ style, children }) {
  return <View style={[style, allowsMotion() && styles.slide]}>{children}</View>;
}

const styles = StyleSheet.create({
  slide: {
    // A click that began on a moving control would end beside it, and be lost.
    animationKeyframes: [
      {
        from: { transform: 'translateY(400px)', pointerEvents: 'none' },
        to: { pointerEvents: 'none' },
      },
    ],
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  },
});

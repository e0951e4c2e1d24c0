// In the browser the slide is a CSS animation.
import { StyleSheet, View } from 'react-native';

import { allowsMotion } from '@/services/motion';

export function SlideUp({ style, children }) {
  return <View style={[style, allowsMotion() && styles.slide]}>{children}</View>;
}

const styles = StyleSheet.create({
  slide: {
    animationKeyframes: [{ from: { transform: 'translateY(400px)' } }],
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  },
});

// The browser has no native driver, so there the slide is a CSS animation.
import { StyleSheet, View } from 'react-native';

export function SlideUp({ style, children }) {
  const isReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
  return <View style={[style, !isReduced && styles.slide]}>{children}</View>;
}

const styles = StyleSheet.create({
  slide: {
    animationKeyframes: [{ from: { transform: 'translateY(400px)' } }],
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  },
});

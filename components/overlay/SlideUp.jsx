// A view that slides into place, unless the user has asked for less motion. It waits for no native
// module: those for animation and accessibility share a queue with iCloud's blocking calls.
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { allowsMotion } from '@/services/motion';

const SLIDE = {
  toValue: 0,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: false,
};

export function SlideUp({ style, children }) {
  const [offset] = useState(() => allowsMotion() && new Animated.Value(400));
  useEffect(() => {
    if (offset) Animated.timing(offset, SLIDE).start();
  }, [offset]);
  return (
    <Animated.View style={[style, offset && { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}

// A view that slides into place, unless the user has asked for less motion.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

export function SlideUp({ style, children }) {
  const [offset] = useState(() => new Animated.Value(400));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(offset, {
        toValue: 0,
        duration: isReduced ? 0 : 220,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    );
  }, [offset]);
  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}

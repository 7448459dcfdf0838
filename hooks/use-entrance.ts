import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { PLATFORM } from '../consts/platform';
import { motion } from '../styles/theme';

/** A distance that shrinks to nothing as the component appears: at once, for someone who has asked for less motion. */
export function useEntrance(from: number): Animated.Value {
  const [distance] = useState(() => new Animated.Value(from));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : motion.quick;
      Animated.timing(distance, { toValue: 0, duration, useNativeDriver: PLATFORM !== 'web' }).start();
    });
  }, [distance]);
  return distance;
}

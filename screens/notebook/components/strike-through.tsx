import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useRule } from '../../../hooks/use-rule';
import { color, motion, radius, size, space } from '../../../styles/theme';
import { LIFT } from './ruled';

/** The pen is already on the paper in the first frame. */
const START = 0.2;
/** From the baseline to the middle of small letters, as a share of the gap between rules. */
const WAIST = 0.14;

/** A pen stroke drawn from left to right through one line of writing. */
export function StrikeThrough({ lineIndex }: { lineIndex: number }): ReactNode {
  const top = useRule() * (lineIndex + 1 - LIFT - WAIST);
  const drawn = useSharedValue(START);
  const drawing = useAnimatedStyle(() => ({ transform: [{ rotate: '-1deg' }, { scaleX: drawn.get() }] }));
  useEffect(() => drawn.set(withTiming(1, { duration: motion.draw, easing: Easing.out(Easing.quad) })), [drawn]);
  return <Animated.View testID="strike-through" style={[styles.stroke, { top }, drawing]} />;
}

const styles = StyleSheet.create({
  stroke: {
    position: 'absolute',
    left: -space.xxs,
    right: 0,
    height: size.stroke,
    borderRadius: radius.xs,
    backgroundColor: color.plum,
    transformOrigin: 'left',
  },
});

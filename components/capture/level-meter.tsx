import { autorun } from 'mobx';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useAppState } from '../../state/context';
import { color, motion, radius, size, space } from '../../styles/theme';

/** How tall each bar grows at full voice. */
const REACH = [0.2, 0.4, 0.7, 0.5, 0.95, 0.65, 1, 0.5, 0.8, 0.55, 0.35, 0.2];
const BAR_WIDTH = space.xs + size.hairline;

function Bar({ level, reach }: { level: SharedValue<number>; reach: number }): ReactNode {
  const rise = (size.meter - BAR_WIDTH) * reach;
  const height = useAnimatedStyle(() => ({ height: BAR_WIDTH + rise * level.get() }));
  return <Animated.View style={[styles.bar, height]} />;
}

/** Follows the voice without rendering again. */
export function LevelMeter(): ReactNode {
  const { capture } = useAppState();
  const level = useSharedValue(0);
  useEffect(() => autorun(() => level.set(withTiming(capture.level, { duration: motion.quick }))), [capture, level]);
  return (
    <View aria-hidden style={styles.meter}>
      {REACH.map((reach, index) => (
        <Bar key={index} level={level} reach={reach} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: size.meter, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  bar: { width: BAR_WIDTH, borderRadius: radius.xs, backgroundColor: color.lime },
});

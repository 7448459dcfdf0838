import { reaction } from 'mobx';
import { observer } from 'mobx-react';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppState } from '../../../state/context';
import { tapGuard } from '../../../state/tap-guard';
import { motion, size } from '../../../styles/theme';

const SWIPE_START = 20;
const SWIPE_DISTANCE = 60;
/** The page follows the finger by this much. */
const GIVE = 0.35;

/** Turns the page on a swipe, and tells the state about every finger, so that rows hold still under it. */
export const PageTurner = observer(function PageTurner({ children }: { children: ReactNode }) {
  const { pages, editor } = useAppState();
  const shift = useSharedValue(0);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  // Any button or key ends a run of ticks, so that what it does shows at once.
  useEffect(
    () =>
      reaction(
        () => tapGuard.action,
        (action) => action && pages.letRowsMove(),
      ),
    [pages],
  );
  // A page that someone deletes is replaced by another, which nobody turned to.
  useEffect(
    () =>
      reaction(
        () => pages.showing.id,
        (_, before) => pages.tabs.some(({ id }) => id === before) || tapGuard.shield({}),
      ),
    [pages],
  );
  // The editor's fields and pickers need sideways drags for themselves.
  const threshold = editor.open ? size.column : SWIPE_START;

  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-threshold, threshold],
    failOffsetY: [-SWIPE_START, SWIPE_START],
    onBegin: () => pages.setTouched(true),
    onUpdate: ({ translationX }) => shift.set(translationX * GIVE),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE && pages.turn(translationX < 0 ? 1 : -1)) {
        shift.set(-shift.get());
      }
      shift.set(withTiming(0, { duration: motion.quick }));
    },
    onFinalize: () => pages.setTouched(false),
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto" enableContextMenu>
      <Animated.View style={[styles.page, sliding]}>{children}</Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ page: { flex: 1 } });

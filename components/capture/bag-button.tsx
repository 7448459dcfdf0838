import { observer } from 'mobx-react';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { TIMING } from '../../consts/timing';
import { haptics } from '../../services/haptics';
import { useAppState } from '../../state/context';
import { tapGuard } from '../../state/tap-guard';
import { size } from '../../styles/theme';
import { pointOf } from '../controls/point-of';
import { PaperBag } from '../icon/paper-bag';

const LISTENING_SCALE = 1.25;
/** Browsers otherwise take a long touch for scrolling, selecting or their own menu. */
const HOLDABLE = { touchAction: 'none', userSelect: 'none', WebkitTouchCallout: 'none' } as object;

export const BagButton = observer(function BagButton() {
  const { t } = useTranslation();
  const { capture, pages } = useAppState();
  const isListening = capture.phase === 'starting' || capture.phase === 'listening';
  const scale = useSharedValue(1);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withSpring(isListening ? LISTENING_SCALE : 1)), [isListening, scale]);

  // A touch is also reported as a press. A press that comes with no touch is a screen reader's.
  const touchEndsAt = useRef(0);
  const touchedAt = useRef(0);
  const pressIn = (): void => {
    touchedAt.current = Date.now();
    touchEndsAt.current = Infinity;
    pages.letRowsMove();
    capture.press();
  };
  const pressOut = (event: GestureResponderEvent): void => {
    touchEndsAt.current = Date.now() + TIMING.tap;
    // A thumb that slips off during a long hold may come straight back.
    if (Date.now() - touchedAt.current < TIMING.tap) tapGuard.acted(pointOf(event));
    haptics.release();
    capture.release();
  };
  return (
    <Pressable
      role="button"
      aria-label={t('notebook.speak')}
      accessibilityHint={t('notebook.speakHint')}
      onPressIn={pressIn}
      onPressOut={pressOut}
      onPress={() => Date.now() > touchEndsAt.current && capture.activate()}
      onLongPress={() => {}}
      cancelable={false}
      pressRetentionOffset={size.column}
      {...({ delayPressIn: 0 } as object)}
      style={HOLDABLE}
    >
      <Animated.View style={[styles.bag, growing]}>
        <PaperBag size={size.bag} />
      </Animated.View>
    </Pressable>
  );
});

const styles = StyleSheet.create({ bag: { transformOrigin: 'bottom', pointerEvents: 'none' } });

import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PLATFORM } from '../../consts/platform';
import { tapGuard, type Point } from '../../state/tap-guard';
import { motion, size } from '../../styles/theme';
import { pointOf } from './point-of';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** Its accessible name. */
  label: string;
  /** What it acts on. A touch that began while this was something else does nothing. */
  subject?: string;
  /** A touch that travels further than this is a drag, and does nothing. */
  slop?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const ON_DOWN = PLATFORM === 'web' ? 'onPointerDown' : 'onTouchStart';

/** The base of every control: it has a name, a role and room for a thumb, and shows that it is pressed. */
export function Tappable(props: TappableProps): ReactNode {
  const { label, role = 'button', subject, slop = Infinity, style, onPress, ...rest } = props;
  const touch = useRef<{ from: Point | null; aimedAt?: string }>(null);
  const onDown = (event: GestureResponderEvent): void => {
    touch.current = { from: pointOf(event), aimedAt: subject };
  };
  const press = (event: GestureResponderEvent): void => {
    const point = pointOf(event);
    const { from, aimedAt } = touch.current ?? {};
    touch.current = null;
    if (point && from && (aimedAt !== subject || Math.hypot(point.x - from.x, point.y - from.y) > slop)) return;
    // A checkbox, a radio button or a tab stays what it was, so a second tap on it is meant.
    if (role === 'button') tapGuard.acted(point);
    onPress?.(event);
  };
  // On the web, only buttons answer the space bar by themselves.
  const onKeyDown = (event: { key?: string; preventDefault(): void }): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    press(event as never);
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      onPress={press}
      {...({ onKeyDown, [ON_DOWN]: onDown } as object)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  pressed: { opacity: motion.pressedOpacity },
  disabled: { opacity: motion.disabledOpacity },
});

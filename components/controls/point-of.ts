import type { GestureResponderEvent } from 'react-native';
import type { Point } from '../../state/tap-guard';

/** Where the finger or mouse was, or null for a press by the keyboard or a screen reader. */
export function pointOf(event?: GestureResponderEvent): Point | null {
  const { pageX: x, pageY: y = 0, detail }: Partial<MouseEvent> = (event?.nativeEvent ?? {}) as object;
  return x === undefined || (event?.type === 'click' && detail === 0) ? null : { x, y };
}

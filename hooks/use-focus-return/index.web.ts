import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';

/** Gives a keyboard user their place back when whatever covered it has closed. */
export function useFocusReturn(isCovered: boolean): ViewProps['onFocus'] {
  const place = useRef<HTMLElement>(null);
  useEffect(() => {
    if (isCovered) return;
    const frame = requestAnimationFrame(() => document.activeElement === document.body && place.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [isCovered]);
  return (event) => {
    const target = event.target as unknown as HTMLElement;
    // A text field would bring up a touch screen's keyboard.
    place.current = target.matches(':focus-visible:not(input, textarea)') ? target : null;
  };
}

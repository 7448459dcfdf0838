import { useEffect, useEffectEvent } from 'react';
import { tapGuard } from '../../state/tap-guard';

const closers: (() => void)[] = [];

// Text fields stop their keys from bubbling.
document.addEventListener('keydown', (event) => event.key === 'Escape' && closers.at(-1)?.(), { capture: true });

/** Lets the Escape key close whatever opened last. */
export function useEscape(close: () => void): void {
  const onEscape = useEffectEvent(close);
  useEffect(() => {
    const closer = (): void => {
      tapGuard.acted(null);
      onEscape();
    };
    closers.push(closer);
    return () => void closers.splice(closers.indexOf(closer), 1);
  }, []);
}

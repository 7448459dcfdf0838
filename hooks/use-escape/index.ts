import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Lets the system's way out, Android's back button, close whatever opened last. */
export function useEscape(close: () => void): void {
  const onEscape = useEffectEvent(close);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onEscape(), true));
    return () => subscription.remove();
  }, []);
}

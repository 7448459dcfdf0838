import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { TIMING } from '../../consts/timing';

/**
 * Takes no touch for a moment after it appears, or after `subject` changes. Such a touch was aimed at what was there
 * before, as the second half of a double tap is. A null subject takes every touch.
 */
export function Settling({ subject = '', children, ...rest }: ViewProps & { subject?: string | null }): ReactNode {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), TIMING.doubleTap);
    return () => clearTimeout(timer);
  }, [subject]);
  return (
    <View {...rest}>
      {children}
      {subject !== null && settled !== subject && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

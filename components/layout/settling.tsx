import { useEffect, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tapGuard } from '../../state/tap-guard';
import { Shield } from '../controls/shields';

/** Takes no touch for a moment after it appears, or after `subject` changes: that was aimed at what was there before. */
export function Settling({ subject = '', children, ...rest }: ViewProps & { subject?: string }): ReactNode {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), tapGuard.settleTime);
    return () => clearTimeout(timer);
  }, [subject]);
  return (
    <View {...rest}>
      {children}
      {settled !== subject && <Shield />}
    </View>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFocusReturn } from '../../hooks/use-focus-return';

/** Content that, while something covers it, is out of reach of touch, the keyboard and screen readers. */
export function Layer({ isCovered, style, ...rest }: ViewProps & { isCovered: boolean }): ReactNode {
  const onFocus = useFocusReturn(isCovered);
  return (
    <View
      // On a phone, a view that is flattened until it is hidden would give its content a new parent each time.
      collapsable={false}
      aria-hidden={isCovered}
      onFocus={onFocus}
      {...({ inert: isCovered } as object)}
      style={[styles.layer, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });

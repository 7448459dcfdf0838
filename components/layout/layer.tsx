import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Content that, while something covers it, is out of reach of touch, the keyboard and screen readers. */
export function Layer({ isCovered, style, ...rest }: ViewProps & { isCovered: boolean }): ReactNode {
  return <View aria-hidden={isCovered} {...({ inert: isCovered } as object)} style={[styles.layer, style]} {...rest} />;
}

const styles = StyleSheet.create({ layer: { flex: 1 } });

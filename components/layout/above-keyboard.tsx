import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/** Fills the screen, less the keyboard. Android draws edge to edge, so it needs the padding as iOS does. */
export function AboveKeyboard({ style, ...rest }: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]} {...rest} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

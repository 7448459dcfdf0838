import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { size } from '../../styles/theme';

/** A screen's content: clear of the system's bars, and no wider than a notebook. */
export function Column({ style, ...rest }: ViewProps & { edges?: readonly Edge[] }): ReactNode {
  return <SafeAreaView style={[styles.column, style]} {...rest} />;
}

const styles = StyleSheet.create({ column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' } });

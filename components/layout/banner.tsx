import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '../../styles/theme';
import { Text } from '../controls/text';

/** Something to know before going on. */
export function Banner({ text }: { text: string }): ReactNode {
  return (
    <View role="alert" style={styles.banner}>
      <Text size="sm">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.md, backgroundColor: color.warningFill },
});

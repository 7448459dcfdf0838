import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../styles/theme';
import { Glyph } from '../icon/glyph';
import { Text } from './text';

/** A small grey label. */
export function Tag({ text, isShared }: { text: string; isShared?: boolean }): ReactNode {
  return (
    <View style={styles.tag}>
      {isShared && <Glyph name="people" size={size.smallGlyph} />}
      <Text size="xs" weight="medium" tone="plum" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    backgroundColor: color.fill,
  },
  text: { flexShrink: 1 },
});

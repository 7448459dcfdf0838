import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, size, space } from '../../styles/theme';
import { Glyph } from '../icon/glyph';
import { Text } from './text';

interface TagProps {
  text: string;
  isShared?: boolean;
  /** The most lines that it may take. */
  lines?: number;
}

/** A small grey label. */
export function Tag({ text, isShared, lines }: TagProps): ReactNode {
  return (
    <View style={styles.tag}>
      {isShared && <Glyph name="people" size={size.smallGlyph} />}
      <Text size="xs" weight="medium" tone="plum" numberOfLines={lines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    backgroundColor: color.fill,
  },
  text: { flexShrink: 1, minWidth: 0 },
});

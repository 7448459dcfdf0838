import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/icon/glyph';
import type { Heading } from '../../../state/pages';
import { color, radius, size, space } from '../../../styles/theme';
import { OnTheLine, Ruled } from './ruled';

/** A store's name on All, underlined with a highlighter. */
export function GroupHeading({ heading }: { heading: Heading }): ReactNode {
  return (
    <Ruled style={styles.row}>
      {() => (
        <>
          <View style={styles.title}>
            <View style={styles.highlight} />
            <OnTheLine role="heading" size="small">
              {heading.title}
            </OnTheLine>
          </View>
          {heading.isShared && (
            <View style={styles.mark}>
              <Glyph name="people" size={size.smallGlyph} color={color.plumSoft} />
            </View>
          )}
        </>
      )}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: space.lg },
  title: { flexShrink: 1, marginLeft: space.md },
  highlight: {
    position: 'absolute',
    left: -space.xxs,
    right: 0,
    bottom: space.xxs,
    height: size.pageEdge,
    borderRadius: radius.xs,
    backgroundColor: color.lime,
  },
  mark: { padding: space.sm },
});

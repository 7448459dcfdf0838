import { computed } from 'mobx';
import { observer } from 'mobx-react';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Shield } from '../../../components/controls/shields';
import { useRule } from '../../../hooks/use-rule';
import { useAppState } from '../../../state/context';
import { Line } from '../../../state/line';
import type { Row } from '../../../state/pages';
import { size } from '../../../styles/theme';
import { GroupHeading } from './group-heading';
import { ItemLine } from './item-line';
import { EmptyHint, PageFoot } from './page-ends';
import { PageNotes } from './page-notes';
import { PageTurner } from './page-turner';
import { Paper } from './paper';
import { PAGE_FOOT, PAGE_HEAD, RowLayout } from './row-layout';

const keyOf = (row: Row): string => row.id;
/** Sideways touches are the page turner's, not the browser's. */
const SCROLLS_DOWN = { touchAction: 'pan-y' } as object;
/**
 * At the very top, a new first line shows instead of sliding in above the page's edge. Switching this on and off would
 * give every row a new native parent, which takes the keyboard from an editor.
 */
const KEEPS_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 0 };

interface PlacedProps {
  id: string;
  layout: RowLayout;
  children: ReactNode;
}

/** Measures a part of the page, and shields it when it has just moved. */
const Placed = observer(function Placed({ id, layout, children }: PlacedProps) {
  const shielded = useMemo(() => computed(() => layout.shieldedPart(id)), [layout, id]).get();
  const measure = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A covered screen measures as nothing.
    if (nativeEvent.layout.width > 0) layout.measure(id, Math.round(nativeEvent.layout.height));
  };
  return (
    <View onLayout={measure}>
      {children}
      {shielded && <Shield style={shielded === 'checkbox' && styles.overCheckbox} />}
    </View>
  );
});

const Rows = observer(function Rows({ height, onShare }: { height: number; onShare(): void }) {
  const state = useAppState();
  const { pages, editor } = state;
  const { showing, rows } = pages;
  const isReadOnly = showing.kind === 'copy';
  const list = useRef<FlatList<Row>>(null);
  const rule = useRule();
  const layout = useMemo(() => new RowLayout(state, rule), [state, rule]);
  useLayoutEffect(() => layout.watch(), [layout]);
  useEffect(() => layout.resize(height || Infinity), [layout, height]);
  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <Placed id={item.id} layout={layout}>
        {item instanceof Line ? <ItemLine line={item} isReadOnly={isReadOnly} /> : <GroupHeading heading={item} />}
      </Placed>
    ),
    [isReadOnly, layout],
  );

  // No editor stays open out of sight: not when its page goes, nor when its line is moved to another.
  const edited = editor.open?.line;
  const isEditedHere = !!edited && rows.includes(edited);
  useEffect(() => (isEditedHere ? () => void editor.leave() : undefined), [editor, isEditedHere]);

  // An editor that opens low on the page, or that the keyboard covers, is brought into view. A glide would
  // still be moving rows when their shields lift.
  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const index = edited ? pages.rows.indexOf(edited) : -1;
      if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [edited, height, pages]);

  return (
    <FlatList
      ref={list}
      data={rows}
      extraData={layout.tops}
      renderItem={renderItem}
      keyExtractor={keyOf}
      initialNumToRender={16}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, ...layout.frameOf(rows[index]!.id) })}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEPS_PLACE}
      onScroll={({ nativeEvent }) => layout.scrollTo(nativeEvent.contentOffset.y)}
      contentContainerStyle={SCROLLS_DOWN}
      ListHeaderComponent={
        <Placed id={PAGE_HEAD} layout={layout}>
          <PageNotes />
        </Placed>
      }
      ListEmptyComponent={isReadOnly ? undefined : <EmptyHint tab={showing} />}
      ListFooterComponent={
        <Placed id={PAGE_FOOT} layout={layout}>
          <PageFoot height={height} onShare={onShare} />
        </Placed>
      }
    />
  );
});

/** The page that shows. No other is mounted. */
export const Page = observer(function Page({ onShare }: { onShare(): void }) {
  const { showing } = useAppState().pages;
  const [height, setHeight] = useState(0);
  return (
    <Paper height={height}>
      <View
        role="tabpanel"
        aria-label={showing.label}
        style={styles.panel}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        <PageTurner>
          <Rows key={showing.id} height={height} onShare={onShare} />
        </PageTurner>
      </View>
    </Paper>
  );
});

const styles = StyleSheet.create({ panel: { flex: 1 }, overCheckbox: { width: size.margin + size.checkboxColumn } });

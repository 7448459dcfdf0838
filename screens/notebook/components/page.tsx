import { observer } from 'mobx-react';
import { useCallback, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Settling } from '../../../components/layout/settling';
import { useAppState } from '../../../state/context';
import { Line } from '../../../state/line';
import type { Row } from '../../../state/pages';
import { GroupHeading } from './group-heading';
import { ItemLine } from './item-line';
import { CopyNote, EmptyHint, PageFoot } from './page-ends';
import { PageTurner } from './page-turner';
import { Paper } from './paper';
import { PAGE_HEAD, useRowLayouts } from './use-row-layouts';

const keyOf = (row: Row): string => row.id;
/** Sideways touches are the page turner's, not the browser's. */
const SCROLLS_DOWN = { touchAction: 'pan-y' } as object;

const Rows = observer(function Rows({ height, onShare }: { height: number; onShare(): void }) {
  const { pages, editor } = useAppState();
  const { showing, rows } = pages;
  const isReadOnly = showing.kind === 'copy';
  const list = useRef<FlatList<Row>>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const { measure, layoutOf } = useRowLayouts(rows);
  const renderItem = useCallback(
    ({ item }: { item: Row }) => (
      <View onLayout={(event) => measure(item.id, event)}>
        {item instanceof Line ? <ItemLine line={item} isReadOnly={isReadOnly} /> : <GroupHeading heading={item} />}
      </View>
    ),
    [isReadOnly, measure],
  );
  const head = isReadOnly && (
    <View onLayout={(event) => measure(PAGE_HEAD, event)}>
      <CopyNote notebookId={showing.id} />
    </View>
  );

  // An editor that opens low on the page, or that the keyboard covers, is brought into view.
  const edited = editor.open?.line;
  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      const index = edited ? pages.rows.indexOf(edited) : -1;
      if (index >= 0) list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    });
    return () => cancelAnimationFrame(frame);
  }, [edited, height, pages]);

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderItem}
      keyExtractor={keyOf}
      initialNumToRender={16}
      windowSize={5}
      getItemLayout={layoutOf}
      keyboardShouldPersistTaps="handled"
      // At the very top, a new first line should show, not slide in above the page's edge.
      maintainVisibleContentPosition={isAtTop ? undefined : { minIndexForVisible: 0 }}
      onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
      contentContainerStyle={SCROLLS_DOWN}
      ListHeaderComponent={head || undefined}
      ListEmptyComponent={isReadOnly ? undefined : <EmptyHint tab={showing} />}
      ListFooterComponent={<PageFoot height={height} onShare={onShare} />}
    />
  );
});

/** The page that shows. No other is mounted. */
export const Page = observer(function Page({ onShare }: { onShare(): void }) {
  const { pages, editor } = useAppState();
  const { showing } = pages;
  const [height, setHeight] = useState(0);
  return (
    <Paper height={height}>
      <Settling
        subject={editor.closedId}
        role="tabpanel"
        aria-label={showing.label}
        style={styles.panel}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        <PageTurner>
          <Rows key={showing.id} height={height} onShare={onShare} />
        </PageTurner>
      </Settling>
    </Paper>
  );
});

const styles = StyleSheet.create({ panel: { flex: 1 } });

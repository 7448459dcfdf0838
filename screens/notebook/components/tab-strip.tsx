import { observer } from 'mobx-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent, type ScrollViewInstance } from 'react-native';
import { Handwriting } from '../../../components/controls/handwriting';
import { pointOf } from '../../../components/controls/point-of';
import { Tappable } from '../../../components/controls/tappable';
import { Glyph } from '../../../components/icon/glyph';
import { SideScroller } from '../../../components/layout/side-scroller';
import type { Store } from '../../../core/model/types';
import { useTextScale } from '../../../hooks/use-text-scale';
import { useAppState } from '../../../state/context';
import type { Tab } from '../../../state/pages';
import { tapGuard } from '../../../state/tap-guard';
import { color, radius, size, space } from '../../../styles/theme';

/** A longer name is written smaller, and wraps. It is never cut, as its end may be all that sets it apart. */
const ONE_LINE = 14;

interface TabStripProps {
  onMenu(store: Store): void;
}

interface PaperTabProps extends TabStripProps {
  tab: Tab;
  tint: string;
  isShowing: boolean;
  reveal(x: number): void;
}

function PaperTab({ tab, tint, isShowing, reveal, onMenu }: PaperTabProps): ReactNode {
  const { t } = useTranslation();
  const { pages, dialogs } = useAppState();
  const maxWidth = size.tabWidth * useTextScale();
  const [x, setX] = useState(0);
  useEffect(() => void (isShowing && reveal(x)), [isShowing, reveal, x]);
  const openMenu = (store: Store, event: GestureResponderEvent): void => {
    tapGuard.acted(pointOf(event));
    onMenu(store);
  };
  return (
    <Tappable
      role="tab"
      label={tab.label}
      aria-selected={isShowing}
      accessibilityHint={tab.isShared ? t('common.shared') : undefined}
      onPress={() => pages.show(tab.id)}
      onLongPress={tab.kind === 'store' ? (event) => openMenu(tab.store, event) : undefined}
      // A browser would end the long press with a click on the menu that it opened.
      onTouchEnd={(event) => dialogs.current && event.preventDefault()}
      onLayout={({ nativeEvent }) => setX(nativeEvent.layout.x)}
      style={styles.target}
    >
      <View style={[styles.tab, { backgroundColor: tint, maxWidth }, isShowing && styles.showing]}>
        <Handwriting size={tab.label.length > ONE_LINE ? 'tiny' : 'small'} style={styles.name}>
          {tab.label}
        </Handwriting>
        {tab.isShared && <Glyph name="people" size={size.smallGlyph} />}
      </View>
    </Tappable>
  );
}

export const TabStrip = observer(function TabStrip({ onMenu }: TabStripProps) {
  const { t } = useTranslation();
  const { pages, stores } = useAppState();
  const strip = useRef<ScrollViewInstance>(null);
  const [reveal] = useState(() => (x: number) => strip.current?.scrollTo({ x: x - size.bigButton }));
  return (
    <SideScroller ref={strip} takesWheel style={styles.strip} contentContainerStyle={styles.row}>
      <View role="tablist" aria-label={t('notebook.tabs')} style={styles.tabs}>
        {pages.tabs.map((tab, index) => (
          <PaperTab
            key={tab.id}
            tab={tab}
            tint={tab.kind === 'copy' ? color.border : color.tabs.at((index - 1) % color.tabs.length)!}
            isShowing={index === pages.showingIndex}
            reveal={reveal}
            onMenu={onMenu}
          />
        ))}
      </View>
      <Tappable label={t('store.new')} onPress={() => stores.askForNew()} style={styles.target}>
        <View style={[styles.tab, styles.plus]}>
          <Glyph name="plus" size={size.smallGlyph + space.xs} />
        </View>
      </Tappable>
    </SideScroller>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { alignItems: 'flex-end', paddingLeft: size.margin + space.md, paddingRight: space.xxl },
  tabs: { flexDirection: 'row', alignItems: 'flex-end' },
  target: { justifyContent: 'flex-end', marginRight: space.xs, userSelect: 'none' },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    minHeight: size.roundButton + space.xxs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  showing: { backgroundColor: color.lime, minHeight: size.rule, paddingVertical: space.xs },
  name: { flexShrink: 1 },
  plus: { backgroundColor: color.fill, paddingLeft: space.md },
});

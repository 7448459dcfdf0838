import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Toast from 'react-native-toast-message';
import { useTextScale } from '../../hooks/use-text-scale';
import { useAppState } from '../../state/context';
import type { ShownNotice } from '../../state/notices';
import { color, LARGE_TEXT, motion, radius, size, space } from '../../styles/theme';
import { IconButton } from '../controls/icon-button';
import { Tappable } from '../controls/tappable';
import { Text } from '../controls/text';
import { Settling } from './settling';

/** The most of the window's height that notices take. More of them scroll. */
const SHARE_OF_WINDOW = 0.35;
/** A paste can be a megabyte; its start is enough to see where the cut fell. */
const LONGEST_QUOTE = 2000;
const SLIDE = { type: 'timing', duration: motion.quick } as const;

/** The notices that are this screen's to show: none, unless it is in front. */
export function useNotices(isInCapture = false): readonly ShownNotice[] {
  const { notices, capture } = useAppState();
  return useIsFocused() && capture.isOpen === isInCapture ? notices.shown : [];
}

export function Notice({ notice, style }: { notice: ShownNotice; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const { notices } = useAppState();
  const isStacked = useTextScale() >= LARGE_TEXT;
  const { id, text, quote, action, tone } = notice;
  const isWarning = tone === 'warning';
  const ink = isWarning ? 'text' : 'white';
  useEffect(() => {
    // No frame is drawn while the app is out of sight.
    const frame = requestAnimationFrame(
      () => notices.markSeen(notice) && AccessibilityInfo.announceForAccessibility(text),
    );
    return () => cancelAnimationFrame(frame);
  }, [notices, notice, text]);
  const act = (): void => {
    notices.dismiss(id);
    action?.run();
  };
  const offer = action && (
    <Tappable label={action.label} onPress={act} style={!isStacked && styles.beside}>
      <Text
        size="sm"
        weight="medium"
        tone={isWarning ? 'plum' : 'lime'}
        numberOfLines={2}
        style={isWarning && styles.link}
      >
        {action.label}
      </Text>
    </Tappable>
  );
  return (
    <View role={isWarning ? 'alert' : 'status'} style={[styles.notice, isWarning && styles.warning, style]}>
      <View style={[styles.words, (isWarning || !!quote || isStacked) && styles.roomy]}>
        <Text size="sm" weight="medium" tone={ink}>
          {text}
        </Text>
        {!!quote && (
          <ScrollView tabIndex={0} nestedScrollEnabled style={styles.quote}>
            <Text size="sm" tone={ink} selectable>
              {quote.slice(0, LONGEST_QUOTE)}
            </Text>
          </ScrollView>
        )}
        {isStacked && offer}
      </View>
      {!isStacked && offer}
      {isWarning && <IconButton label={t('common.dismiss')} glyph="close" onPress={() => notices.dismiss(id)} />}
    </View>
  );
}

/** The toast floats, so this keeps as much room free as it measures. The oldest is on top, and goes without moving the rest. */
function Stack({ shown, style }: { shown: readonly ShownNotice[]; style?: StyleProp<ViewStyle> }): ReactNode {
  const maxHeight = useWindowDimensions().height * SHARE_OF_WINDOW;
  const [needed, setNeeded] = useState(0);
  const [scroller, setScroller] = useState<ScrollViewInstance | null>(null);
  const isSeveral = shown.length > 1;
  useEffect(() => Toast.show({ type: 'notices' }), []);
  useEffect(() => void (isSeveral && scroller?.scrollToEnd({ animated: false })), [isSeveral, scroller, needed]);
  const notices = (): ReactNode => (
    <ScrollView
      ref={setScroller}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={(_, height) => setNeeded(height)}
      style={[styles.scroller, { maxHeight }]}
      contentContainerStyle={styles.stack}
    >
      {shown.map((notice, index) => (
        <Settling key={notice.id} subject={String(shown.length - index)}>
          <Notice notice={notice} />
        </Settling>
      ))}
    </ScrollView>
  );
  return (
    <View style={[styles.room, { height: Math.min(needed, maxHeight) }, style]}>
      <Toast
        config={{ notices }}
        position="bottom"
        bottomOffset={0}
        avoidKeyboard={false}
        autoHide={false}
        swipeable={false}
        animationConfig={SLIDE}
      />
    </View>
  );
}

interface NoticesProps {
  isInCapture?: boolean;
  /** Picks out those that the screen shows elsewhere. */
  except?(notice: ShownNotice): boolean;
  style?: StyleProp<ViewStyle>;
}

/** A screen's notices. They take room of their own, from whatever scrolls above them, and so lie over nothing. */
export const Notices = observer(function Notices({ isInCapture, except, style }: NoticesProps) {
  const shown = useNotices(isInCapture).filter((notice) => !except?.(notice));
  return shown.length > 0 && <Stack shown={shown} style={style} />;
});

const styles = StyleSheet.create({
  room: { overflow: 'hidden' },
  scroller: { width: '100%', maxWidth: size.column },
  stack: { gap: space.xs, paddingTop: space.sm, paddingHorizontal: space.lg },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.plum,
  },
  warning: { backgroundColor: color.warningFill },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xxs, paddingRight: space.md, gap: space.xs },
  roomy: { paddingVertical: space.md },
  quote: { maxHeight: size.bigButton },
  beside: { paddingHorizontal: space.md, maxWidth: '45%' },
  link: { textDecorationLine: 'underline' },
});

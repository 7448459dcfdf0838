import { observer } from 'mobx-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAppState } from '../../state/context';
import type { ShownNotice } from '../../state/notices';
import { color, radius, shadow, size, space } from '../../styles/theme';
import { IconButton } from '../controls/icon-button';
import { Tappable } from '../controls/tappable';
import { Text } from '../controls/text';

const MOST_SHOWN = 4;
/** A paste can be a megabyte; its start is enough to see where the cut fell. */
const LONGEST_QUOTE = 2000;

function Notice({ notice }: { notice: ShownNotice }): ReactNode {
  const { t } = useTranslation();
  const { notices } = useAppState();
  const { id, text, quote, action, tone, duration } = notice;
  const isWarning = tone === 'warning';
  const ink = isWarning ? 'text' : 'white';
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const act = (): void => {
    notices.dismiss(id);
    action?.run();
  };
  return (
    <View
      role={isWarning ? 'alert' : 'status'}
      style={[styles.notice, isWarning && styles.warning, !action && !isWarning && styles.passive]}
    >
      <View style={styles.words}>
        <Text size="sm" weight="medium" tone={ink}>
          {text}
        </Text>
        {!!quote && (
          <ScrollView tabIndex={0} style={styles.quote}>
            <Text size="sm" tone={ink} selectable>
              {quote.slice(0, LONGEST_QUOTE)}
            </Text>
          </ScrollView>
        )}
      </View>
      {action && (
        <Tappable label={action.label} onPress={act} style={styles.action}>
          <Text size="sm" weight="medium" tone={isWarning ? 'plum' : 'lime'} centered>
            {action.label}
          </Text>
        </Tappable>
      )}
      {duration === null && (
        <IconButton label={t('common.dismiss')} glyph="close" onPress={() => notices.dismiss(id)} />
      )}
    </View>
  );
}

/** Several can show at once, so that each of several quick deletes has its own Undo. */
const NoticeStack = observer(function NoticeStack() {
  const { notices } = useAppState();
  return (
    <View style={styles.stack}>
      {notices.shown.slice(-MOST_SHOWN).map((notice) => (
        <Notice key={notice.id} notice={notice} />
      ))}
    </View>
  );
});

const config = { notices: () => <NoticeStack /> };

export const Toasts = observer(function Toasts() {
  const { notices } = useAppState();
  const bottomOffset = useSafeAreaInsets().bottom + size.bag + space.xl;
  const hasAny = notices.shown.length > 0;
  useEffect(() => (hasAny ? Toast.show({ type: 'notices', bottomOffset }) : Toast.hide()), [hasAny, bottomOffset]);
  return <Toast config={config} position="bottom" autoHide={false} swipeable={false} />;
});

const styles = StyleSheet.create({
  stack: {
    width: '100%',
    maxWidth: size.column,
    gap: space.sm,
    paddingHorizontal: space.xl,
    pointerEvents: 'box-none',
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.lg,
    backgroundColor: color.plum,
    boxShadow: shadow.float,
  },
  warning: { backgroundColor: color.warningFill },
  passive: { alignSelf: 'center', maxWidth: '100%', paddingRight: space.lg, pointerEvents: 'none' },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md, gap: space.xs },
  quote: { maxHeight: size.bigButton },
  action: { paddingHorizontal: space.md, maxWidth: '45%' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, ScrollView, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/use-entrance';
import { useEscape } from '../../hooks/use-escape';
import { tapGuard } from '../../state/tap-guard';
import { color, radius, size, space } from '../../styles/theme';
import { IconButton } from '../controls/icon-button';
import { pointOf } from '../controls/point-of';
import { ShieldOnClose } from '../controls/shields';
import { Title } from '../controls/text';
import { AboveKeyboard } from './above-keyboard';
import { Notices } from './notices';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A card that rises from the bottom, over the notebook. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useEntrance(size.bigButton);
  const [top, setTop] = useState(0);
  useEscape(onClose);
  const pressOutside = (event: GestureResponderEvent): void => {
    tapGuard.acted(pointOf(event));
    onClose();
  };
  return (
    <AboveKeyboard style={styles.scrim}>
      <ShieldOnClose area={{ top }} />
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={pressOutside}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
        style={[styles.outside, { minHeight: insets.top + space.xl }]}
      />
      <Notices style={styles.notices} />
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.card, { transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <Title style={styles.title}>{title}</Title>
          <IconButton label={t('common.close')} glyph="close" isRound onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.xl }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: color.scrim, overflow: 'hidden' },
  outside: { flexGrow: 1 },
  notices: { marginBottom: space.sm },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: color.white,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    paddingLeft: space.xl,
    paddingBottom: space.xs,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: space.xl, gap: space.md },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEscape } from '../../hooks/use-escape';
import { color, motion, radius, size, space } from '../../styles/theme';
import { IconButton } from '../controls/icon-button';
import { Title } from '../controls/text';
import { AboveKeyboard } from './above-keyboard';
import { Settling } from './settling';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A card that rises from the bottom, over the notebook. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(size.bigButton);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: motion.quick })), [drop]);
  useEscape(onClose);
  return (
    <AboveKeyboard style={styles.scrim}>
      <Settling style={[styles.outside, { minHeight: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </Settling>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.card, rising]}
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

import { observer } from 'mobx-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useAppState } from '../../state/context';
import { color, radius, size, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Handwriting } from '../controls/handwriting';
import { Text } from '../controls/text';
import { Chips } from '../item/chips';
import { CorrectionButtons } from '../item/correction-buttons';
import { ChipCard } from './chip-card';

function Countdown({ countdown }: { countdown: { ms: number } }): ReactNode {
  const done = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: done.get() }] }));
  useEffect(() => {
    done.set(0);
    // It tells the time that is left, so it also runs when motion is reduced.
    done.set(withTiming(1, { duration: countdown.ms, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [done, countdown]);
  return <Animated.View style={[styles.progress, filling]} />;
}

const Foot = observer(function Foot() {
  const { t } = useTranslation();
  const { review } = useAppState();
  const { countdown } = review;
  const count = review.batch.items.length;
  const counting = count > 0 ? 'review.counting' : 'review.countingOff';
  return (
    <View style={styles.foot}>
      <View style={styles.track}>{countdown && <Countdown countdown={countdown} />}</View>
      <Text role="status" size="sm" tone="white" centered>
        {t(countdown ? counting : 'review.waiting')}
      </Text>
      <Button label={count > 0 ? t('review.addNow', { count }) : t('review.done')} onPress={review.commit} />
    </View>
  );
});

/** The chips after release: left alone they are added, and a touch or a scroll stops that. */
export const ReviewStrip = observer(function ReviewStrip({ transcript = '' }: { transcript?: string }) {
  const { review, corrections } = useAppState();
  const { batch, editor } = review;
  const heights = useRef({ content: 0, room: Infinity });
  const measure = (part: 'content' | 'room', height: number): void => {
    heights.current[part] = height;
    review.setOutOfSight(heights.current.content > heights.current.room + space.lg);
  };
  if (editor) return <ChipCard editor={editor} />;
  return (
    <>
      <ScrollView
        onLayout={({ nativeEvent }) => measure('room', nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => measure('content', height)}
        onTouchStart={review.pause}
        onPointerDown={review.pause}
        {...({ onWheel: review.pause } as object)}
        contentContainerStyle={styles.content}
      >
        {transcript !== '' && (
          <View style={styles.transcript}>
            <Handwriting numberOfLines={3}>{transcript}</Handwriting>
          </View>
        )}
        <Chips items={batch.items} removals={batch.removals} onPress={review.edit} onKeep={review.drop} />
        <CorrectionButtons groups={corrections.for(batch)} isOnDark onChoose={review.correct} />
      </ScrollView>
      <Foot />
    </>
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.lg, padding: space.lg },
  transcript: { padding: space.xl, borderRadius: radius.lg, backgroundColor: color.paper },
  foot: { gap: space.md, paddingHorizontal: space.lg, marginBottom: size.bag + space.xxl + space.sm },
  track: { height: space.xs, borderRadius: radius.xs, backgroundColor: color.onVeil, overflow: 'hidden' },
  progress: { flex: 1, backgroundColor: color.lime, transformOrigin: 'left' },
});

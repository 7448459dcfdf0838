import { observer } from 'mobx-react';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { TIMING } from '../../consts/timing';
import { useAppState } from '../../state/context';
import { color, radius, space } from '../../styles/theme';
import { Button } from '../controls/button';
import { Text } from '../controls/text';
import { Chips } from '../item/chips';
import { ItemFields } from '../item/item-fields';

function Countdown(): ReactNode {
  const done = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({ transform: [{ scaleX: done.get() }] }));
  useEffect(() => done.set(withTiming(1, { duration: TIMING.review, easing: Easing.linear })), [done]);
  return <Animated.View style={[styles.progress, filling]} />;
}

/** The chips after release: left alone they are added, and a tap stops that to change one. */
export const ReviewStrip = observer(function ReviewStrip() {
  const { t } = useTranslation();
  const { review, labels } = useAppState();
  const { batch, form, soleStore, isCountingDown } = review;
  if (form) {
    return (
      <ItemFields form={form} onSave={review.saveEdit} onCancel={review.cancelEdit} onDelete={review.removeEdited} />
    );
  }
  return (
    <>
      <Chips items={batch.items} onPress={review.edit} />
      {soleStore && (
        <Button
          label={t('review.sendAll', { store: labels.name(soleStore) })}
          look="onDark"
          bulk="small"
          onPress={() => review.sendAllTo(soleStore)}
          style={styles.offer}
        />
      )}
      <View style={styles.track}>{isCountingDown && <Countdown key={String(!soleStore)} />}</View>
      <Text role="status" size="sm" tone="white" centered>
        {t(isCountingDown ? 'review.counting' : 'review.waiting')}
      </Text>
      <Button label={t('review.addNow', { count: batch.items.length })} onPress={review.commit} />
    </>
  );
});

const styles = StyleSheet.create({
  offer: { alignSelf: 'flex-start' },
  track: { height: space.xs, borderRadius: radius.xs, backgroundColor: color.onVeil, overflow: 'hidden' },
  progress: { flex: 1, backgroundColor: color.lime, transformOrigin: 'left' },
});

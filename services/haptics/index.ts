import * as Haptics from 'expo-haptics';

/** A device that cannot buzz is no fault. */
const buzz = (effect: Promise<void>): void => void effect.catch(() => {});

export const haptics = {
  press: (): void => buzz(Haptics.selectionAsync()),
  tick: (): void => buzz(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  release: (): void => buzz(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
};

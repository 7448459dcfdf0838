import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { createPhoneMailbox } from '../mailbox/phone';
import { inOrder } from './in-order';
import type { MarketActivity } from './types';

/** Names the channel, the category and the notification. Posting under the same id replaces the card. */
const MARKET = 'market';
const TASK = 'market-got-it';
/**
 * The token is part of the action's id, not of the notification's data. Android rewrites the data behind a button
 * that keeps its id, so a tap on the card that is being replaced would name the next item.
 */
const GOT_IT = 'got-it:';
const POSTING_LIMIT_MS = 1000;

const taps = createPhoneMailbox<string>();
const tapsInHand = new Map<string, Promise<void>>();
let askedThisTrip = false;

/** In the background one tap reaches both the listener and the task, which then wait on the same delivery. */
async function deliver({ actionIdentifier }: Notifications.NotificationResponse): Promise<void> {
  if (!actionIdentifier.startsWith(GOT_IT)) return;
  const token = actionIdentifier.slice(GOT_IT.length);
  if (!tapsInHand.has(token)) {
    tapsInHand.set(
      token,
      taps.post(token).finally(() => tapsInHand.delete(token)),
    );
  }
  await tapsInHand.get(token);
}

// At module scope, because after a kill Android runs the bundle with no screen just to find this task.
defineTask<Notifications.NotificationTaskPayload>(TASK, async ({ data }) => {
  if ('actionIdentifier' in data) await deliver(data);
});
Notifications.addNotificationResponseReceivedListener(deliver);
// The tap that woke the app was announced before there was a listener, and the task gets it only a second later.
const wakingTap = Notifications.getLastNotificationResponse();
if (wakingTap) void deliver(wakingTap);
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowList: true,
    shouldShowBanner: false,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function mayNotify(): Promise<boolean> {
  const channel = await Notifications.setNotificationChannelAsync(MARKET, {
    name: 'Next item while shopping',
    // Any lower and Android counts it as silent, which many phones keep off the lock screen.
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  if (channel?.importance === Notifications.AndroidImportance.NONE) return false;

  // Not `granted`, which stays true when the app's notifications are switched off.
  if ((await Notifications.getPermissionsAsync()).status === 'granted') return true;
  // Asking sends the app to the background for a moment, even when Android shows no prompt.
  if (askedThisTrip || AppState.currentState !== 'active') return false;
  askedThisTrip = true;
  return (await Notifications.requestPermissionsAsync()).status === 'granted';
}

/**
 * Scheduling resolves before the card is up, so an `end` straight after would miss it and leave it stuck there.
 * There is no timer between the tries, since Android stops timers in the background.
 */
async function untilPosted(title: string, body: string): Promise<void> {
  const deadline = Date.now() + POSTING_LIMIT_MS;
  while (Date.now() < deadline) {
    const posted = await Notifications.getPresentedNotificationsAsync();
    if (posted.some(({ request: { content } }) => content.title === title && content.body === body)) return;
  }
}

export const marketActivity: MarketActivity = inOrder({
  async show({ token, name, amount, caption, actionLabel }) {
    if (!(await mayNotify())) return false;
    const title = amount ? `${name} (${amount})` : name;
    await Notifications.registerTaskAsync(TASK);
    await Notifications.setNotificationCategoryAsync(MARKET, [
      { identifier: GOT_IT + token, buttonTitle: actionLabel, options: { opensAppToForeground: false } },
    ]);
    await Notifications.scheduleNotificationAsync({
      identifier: MARKET,
      trigger: { channelId: MARKET },
      content: { title, body: caption, categoryIdentifier: MARKET, sticky: true, autoDismiss: false, sound: false },
    });
    await untilPosted(title, caption);
    return true;
  },
  async end() {
    askedThisTrip = false;
    await Notifications.dismissNotificationAsync(MARKET);
  },
  onGotIt: taps.subscribe,
});

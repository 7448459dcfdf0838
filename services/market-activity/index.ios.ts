import { createLiveActivity } from 'expo-widgets';
import { color } from '../../styles/theme';
import { relayIntents } from '../intent-queue';
import { createPhoneMailbox } from '../mailbox/phone';
import { inOrder } from './in-order';
import { liveActivityLayout } from './live-activity-layout';
import type { MarketActivity } from './types';

const colors = { ground: color.plum, text: color.white, accent: color.lime };
const activities = createLiveActivity('Market', liveActivityLayout);
const taps = createPhoneMailbox<string>();

// Taps come through `app-intents/LockScreenRelay.swift`, whether or not JavaScript was running.
relayIntents(taps, { gotIt: ({ params: { token } }) => (typeof token === 'string' ? token : null) });

export const marketActivity: MarketActivity = inOrder({
  async show(card) {
    const [running] = activities.getInstances();
    // There is no way to ask whether Live Activities are switched off: `start` throws.
    if (running) await running.update({ card, colors });
    else activities.start({ card, colors });
    return true;
  },
  async end() {
    await Promise.all(activities.getInstances().map((activity) => activity.end('immediate')));
  },
  onGotIt: taps.subscribe,
});

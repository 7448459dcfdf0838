import { createMailbox } from '../../mailbox';
import type { MarketActivity, MarketCard } from '../types';

export interface RecordingMarketActivity extends MarketActivity {
  calls: ({ method: 'show'; card: MarketCard } | { method: 'end' })[];
  /** What the Lock Screen shows now. */
  card: MarketCard | null;
  /** Taps "Got it" on the card, or on an earlier one by its token. Resolves when a handler has settled. */
  tap(token?: string): Promise<void>;
}

export function createRecordingMarketActivity(): RecordingMarketActivity {
  const taps = createMailbox<string>();
  const activity: RecordingMarketActivity = {
    calls: [],
    card: null,
    async show(card) {
      activity.calls.push({ method: 'show', card });
      activity.card = card;
      return true;
    },
    async end() {
      activity.calls.push({ method: 'end' });
      activity.card = null;
    },
    onGotIt: taps.subscribe,
    async tap(token = activity.card?.token) {
      if (token === undefined) throw new Error('The Lock Screen shows no card to tap.');
      await taps.post(token);
    },
  };
  return activity;
}

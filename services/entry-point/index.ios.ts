import { relayIntents } from '../intent-queue';
import { createPhoneMailbox } from '../mailbox/phone';
import { relayLinks } from './phone-links';
import type { EntryCommand, EntryPoint } from './types';

/** An older request is left from a launch that was cut short, and would now open the microphone unasked. */
const CAPTURE_LIFETIME_MS = 30_000;

const commands = createPhoneMailbox<EntryCommand>();

relayLinks(commands);
relayIntents(commands, {
  capture: ({ createdAt }) => (Date.now() - createdAt < CAPTURE_LIFETIME_MS ? { kind: 'capture' } : null),
  add: ({ id, params: { text } }) => (typeof text === 'string' ? { kind: 'add', id, text } : null),
});

export const entryPoint: EntryPoint = { onCommand: commands.subscribe };

import { relayIntents } from '../intent-queue';
import { createPhoneMailbox } from '../mailbox/phone';
import { isStillWanted, phoneEntryPoint } from './phone';
import { relayLinks } from './phone-links';
import type { EntryCommand, EntryPoint } from './types';

const commands = createPhoneMailbox<EntryCommand>();

relayLinks(commands);
relayIntents(commands, {
  capture: ({ createdAt }) => (isStillWanted(createdAt) ? { kind: 'capture' } : null),
  add: ({ id, params: { text } }) => (typeof text === 'string' ? { kind: 'add', id, text } : null),
});

export const entryPoint: EntryPoint = phoneEntryPoint(commands);

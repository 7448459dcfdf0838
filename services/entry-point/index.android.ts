import { createPhoneMailbox } from '../mailbox/phone';
import { phoneEntryPoint } from './phone';
import { relayLinks } from './phone-links';
import type { EntryCommand, EntryPoint } from './types';

const commands = createPhoneMailbox<EntryCommand>();

// The launcher shortcut is a link too.
relayLinks(commands);

export const entryPoint: EntryPoint = phoneEntryPoint(commands);

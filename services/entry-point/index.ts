import { createMailbox } from '../mailbox';
import { commandForPath } from './links';
import type { EntryCommand, EntryPoint } from './types';

// The web has only the links. The phones' versions are `index.ios.ts` and `index.android.ts`.
const commands = createMailbox<EntryCommand>();

const command = commandForPath(location.pathname + location.search);
if (command) {
  // Done at import, so that neither the navigator nor a reload sees the link.
  history.replaceState(null, '', '/');
  void commands.post(command);
}

export const entryPoint: EntryPoint = { onCommand: commands.subscribe };

import { createMailbox } from '../../mailbox';
import type { EntryCommand, EntryPoint } from '../types';

export interface RecordingEntryPoint extends EntryPoint {
  /** The commands that a handler has taken without rejecting. */
  handled: EntryCommand[];
  /** Resolves when a handler has settled. Before there is one, the command waits for it. */
  deliver(command: EntryCommand): Promise<void>;
}

export function createRecordingEntryPoint(): RecordingEntryPoint {
  const commands = createMailbox<EntryCommand>();
  const handled: EntryCommand[] = [];
  return {
    handled,
    deliver: commands.post,
    onCommand: (handler) =>
      commands.subscribe(async (command) => {
        await handler(command);
        handled.push(command);
      }),
  };
}

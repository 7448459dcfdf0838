import { AppState } from 'react-native';
import type { Mailbox } from '../mailbox';
import type { EntryCommand, EntryPoint } from './types';

/** An older request is left from a launch or an unlock that was given up, and would now open the microphone unasked. */
const CAPTURE_LIFETIME_MS = 30_000;

export const isStillWanted = (askedAt: number): boolean => Date.now() - askedAt < CAPTURE_LIFETIME_MS;

async function untilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Holds capture back until the app is active: before that, Siri still has the microphone or the system refuses it. */
export function phoneEntryPoint(commands: Mailbox<EntryCommand>): EntryPoint {
  return {
    onCommand: (handler) =>
      commands.subscribe(async (command) => {
        if (command.kind !== 'capture') return handler(command);
        const askedAt = Date.now();
        await untilActive();
        if (isStillWanted(askedAt)) await handler(command);
      }),
  };
}

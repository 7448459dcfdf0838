import {
  addAppIntentListener,
  getPendingInvocationsAsync,
  removePendingInvocationAsync,
  type AppIntentInvocation,
} from 'expo-app-intents';
import { AppState } from 'react-native';
import type { Mailbox } from '../mailbox';

/** By the name that the Swift in `app-intents/` dispatches. A reader returns null to discard the invocation. */
type Readers<Message> = Record<string, (invocation: AppIntentInvocation) => Message | null>;

/** iOS only. Posts intents from the queue on disk, where each stays until it has been handled and so outlives a kill. */
export function relayIntents<Message>(mailbox: Mailbox<Message>, readers: Readers<Message>): void {
  const posted = new Set<string>();

  function relay(invocation: AppIntentInvocation): void {
    const read = readers[invocation.name];
    if (!read || posted.has(invocation.id)) return;
    posted.add(invocation.id);
    // If removal fails, the next launch delivers it again, which handlers allow for.
    const remove = (): void => void removePendingInvocationAsync(invocation.id).catch(console.warn);
    const message = read(invocation);
    if (message === null) remove();
    else void mailbox.post(message, remove);
  }

  function relayPending(): void {
    getPendingInvocationsAsync().then((pending) => pending.forEach(relay), console.warn);
  }

  addAppIntentListener(relay);
  AppState.addEventListener('change', (state) => state === 'active' && relayPending());
  relayPending();
}

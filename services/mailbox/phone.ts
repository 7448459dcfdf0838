import { AppState } from 'react-native';
import { createMailbox, type Mailbox } from '.';

/** A mailbox that also retries each time the app comes to the front. */
export function createPhoneMailbox<Message>(): Mailbox<Message> {
  const mailbox = createMailbox<Message>();
  AppState.addEventListener('change', (state) => state === 'active' && void mailbox.retry());
  return mailbox;
}

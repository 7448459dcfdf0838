import { createIntentQueue } from '../../intent-queue/testing/queue';
import { launchRuntime, settle } from '../../mailbox/testing/phone';

/** A phone whose intent queue and latest link outlive the app's JavaScript. */
export function createPhone() {
  const intents = createIntentQueue();
  let urlListeners = [];
  const phone = {
    intents,
    link: null,
    async openLink(url) {
      phone.link = url;
      urlListeners.forEach((listener) => listener({ url }));
      await settle();
    },
    async launch(state) {
      intents.kill();
      urlListeners = [];
      const moveTo = launchRuntime(state);
      jest.doMock('expo-app-intents', () => intents.library);
      jest.doMock('expo-linking', () => ({
        getLinkingURL: () => phone.link,
        clearInitialURL: () => (phone.link = null),
        addEventListener: (_event, listener) => urlListeners.push(listener),
      }));
      const { entryPoint } = require('..');
      // The database opens before the app subscribes.
      await settle();
      const handler = jest.fn(async () => {});
      entryPoint.onCommand(handler);
      await settle();
      return { handler, moveTo, commands: () => handler.mock.calls.flat() };
    },
  };
  return phone;
}

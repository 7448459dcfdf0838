import { createIntentQueue } from '../../intent-queue/testing/queue';
import { launchRuntime, settle } from '../../mailbox/testing/phone';

/** Stands in for expo-widgets and the tap relay. Activities and queued taps outlive the app. */
export function createLiveActivityPhone() {
  const intents = createIntentQueue();
  const activities = new Set();

  const factory = {
    getInstances: () => [...activities],
    start(props) {
      if (!phone.allowed) throw new Error('Live Activities are not supported');
      const activity = {
        props,
        async update(next) {
          await settle();
          activity.props = next;
        },
        end: async (policy) => policy === 'immediate' && activities.delete(activity),
      };
      activities.add(activity);
    },
  };

  const phone = {
    allowed: true,
    captions: () => [...activities].map(({ props }) => props.card.caption),
    launch(state) {
      intents.kill();
      launchRuntime(state);
      // The layout is a string by now, and `npm run check:phones` renders it.
      jest.doMock('@expo/ui/swift-ui', () => ({}));
      jest.doMock('@expo/ui/swift-ui/modifiers', () => ({}));
      jest.doMock('expo-app-intents', () => intents.library);
      jest.doMock('expo-widgets', () => ({ createLiveActivity: () => factory }));
      return require('..').marketActivity;
    },
    /** Returns a way to ask whether the system still holds the tap. */
    gotIt() {
      const [{ props }] = activities;
      const id = intents.dispatch('gotIt', { token: props.card.token });
      return () => intents.pending.some((invocation) => invocation.id === id);
    },
  };
  return phone;
}

import { launchRuntime } from '../../mailbox/testing/phone';

const AndroidImportance = { NONE: 2, DEFAULT: 5 };

/** Stands in for expo-notifications and expo-task-manager. Cards, categories and registered tasks outlive the app. */
export function createNotificationPhone() {
  const categories = new Map();
  const registered = new Set();
  const posted = new Map();
  const posting = [];
  const permission = () => ({ status: phone.allowed ? 'granted' : 'denied' });
  let tasks, listeners, lastResponse;

  const notifications = {
    AndroidImportance,
    setNotificationHandler: ({ handleNotification }) => (phone.inFrontBehaviour = handleNotification),
    addNotificationResponseReceivedListener: (listener) => listeners.push(listener),
    getLastNotificationResponse: () => lastResponse,
    registerTaskAsync: async (name) => registered.add(name),
    setNotificationChannelAsync: async (_id, channel) =>
      phone.channelBlocked ? { ...channel, importance: AndroidImportance.NONE } : channel,
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      phone.prompts++;
      return permission();
    },
    setNotificationCategoryAsync: async (id, actions) => categories.set(id, actions),
    // As on Android, the card goes up only some time after this resolves.
    scheduleNotificationAsync: async (request) => posting.push(request),
    async getPresentedNotificationsAsync() {
      const now = [...posted.values()];
      finishPosting();
      return now;
    },
    dismissNotificationAsync: async (id) => posted.delete(id),
  };

  function finishPosting() {
    for (const request of posting.splice(0)) {
      posted.set(request.identifier, { request, actions: categories.get(request.content.categoryIdentifier) });
    }
  }

  const phone = {
    allowed: true,
    channelBlocked: false,
    prompts: 0,
    cards() {
      finishPosting();
      return [...posted.values()];
    },
    captions: () => phone.cards().map(({ request }) => request.content.body),
    /** `wokenBy` is the card whose button started the app. */
    launch(state, wokenBy) {
      lastResponse = wokenBy ? { actionIdentifier: wokenBy.actions[0].identifier } : null;
      tasks = new Map();
      listeners = [];
      launchRuntime(state);
      jest.doMock('expo-notifications', () => notifications);
      jest.doMock('expo-task-manager', () => ({ defineTask: (name, task) => tasks.set(name, task) }));
      return require('..').marketActivity;
    },
    /** Resolves when Android would let the app sleep. */
    async tap({ request, actions }, { to, actionIdentifier = actions[0].identifier }) {
      const response = { actionIdentifier, notification: { request } };
      if (to.includes('listener')) listeners.forEach((listener) => listener(response));
      if (to.includes('task')) await Promise.all([...registered].map((name) => tasks.get(name)({ data: response })));
    },
    /** Returns a way to ask whether the system still holds the tap. */
    gotIt() {
      let isHeld = true;
      phone.tap(phone.cards()[0], { to: ['task'] }).then(() => (isHeld = false));
      return () => isHeld;
    },
  };
  return phone;
}

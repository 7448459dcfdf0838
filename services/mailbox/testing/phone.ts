/** Lets pending promise chains finish. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

/** Starts a fresh JavaScript runtime, as a launch does, and returns a way to move the app to the front or back. */
export function launchRuntime(state = 'active') {
  jest.resetModules();
  const { AppState } = require('react-native');
  const listeners = new Set();
  AppState.currentState = state;
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return async (next) => {
    AppState.currentState = next;
    listeners.forEach((listener) => listener(next));
    await settle();
  };
}

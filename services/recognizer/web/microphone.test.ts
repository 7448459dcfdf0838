import { openMicrophone } from './microphone';

// The states that a real browser cannot be held in: an unanswered prompt, a phone call, a dead device.
function open() {
  const track = { stop: jest.fn() };
  const node = { port: {}, connect: jest.fn() };
  const context = {
    audioWorklet: { addModule: async () => {} },
    createMediaStreamSource: () => ({ connect: () => node }),
    resume: async () => {},
    close: jest.fn(),
  };
  const prompt = {};
  const answer = new Promise((resolve, reject) => Object.assign(prompt, { resolve, reject }));
  const browser = {
    navigator: { mediaDevices: { getUserMedia: () => answer } },
    AudioContext: jest.fn(() => context),
    AudioWorkletNode: jest.fn(() => node),
  };
  for (const [name, value] of Object.entries(browser)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
  const listener = { onFrame: jest.fn(), onFault: jest.fn() };
  return {
    ...listener,
    track,
    context,
    close: openMicrophone('/worklet.js', listener),
    allow: () => (prompt.resolve({ getTracks: () => [track] }), jest.advanceTimersByTimeAsync(0)),
    refuse: (name) => (prompt.reject({ name }), jest.advanceTimersByTimeAsync(0)),
    sendFrame: () => node.port.onmessage({ data: new Float32Array(320) }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('closing releases the device, and nothing is reported after', async () => {
  const microphone = open();
  await microphone.allow();
  microphone.sendFrame();
  microphone.close();
  microphone.close();
  microphone.sendFrame();
  microphone.track.onended();
  expect(microphone.track.stop).toHaveBeenCalled();
  expect(microphone.context.close).toHaveBeenCalledTimes(1);
  expect(microphone.onFrame).toHaveBeenCalledTimes(1);
  expect(microphone.onFault).not.toHaveBeenCalled();
});

test('a prompt that is answered after closing leaves nothing open', async () => {
  const microphone = open();
  microphone.close();
  await microphone.allow();
  expect(microphone.track.stop).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['NotAllowedError', 'denied'],
  ['NotFoundError', 'unavailable'],
  ['NotReadableError', 'interrupted'],
  ['AbortError', 'failed'],
])('%s is %s', async (name, fault) => {
  const microphone = open();
  await microphone.refuse(name);
  expect(microphone.onFault.mock.calls).toEqual([[fault]]);
});

test.each(['onended', 'onmute'])("the track's %s is an interruption", async (event) => {
  const microphone = open();
  await microphone.allow();
  microphone.track[event]();
  expect(microphone.onFault.mock.calls).toEqual([['interrupted']]);
});

test('a device that sends no sound fails', async () => {
  const microphone = open();
  await microphone.allow();
  jest.runAllTimers();
  expect(microphone.onFault.mock.calls).toEqual([['failed']]);
});

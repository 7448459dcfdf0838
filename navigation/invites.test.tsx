import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from '.';
import { sharedGrocer } from '../core/testing/household';
import { AppStateContext } from '../state/context';
import { freshAppForEachTest } from '../state/testing/fresh-app';
import { t } from '../translations';
import { GestureRoot } from './late';

const mockWorld = { launchLink: null, server: null };

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockWorld.launchLink,
  clearInitialURL: () => (mockWorld.launchLink = null),
}));
jest.mock('../services/address/server-setting', () => ({ readServerSetting: () => 'https://lists.example' }));
// The app and the household get the same server.
jest.mock('../core/hub/testing/stand-in', () => {
  const actual = jest.requireActual('../core/hub/testing/stand-in');
  return { ...actual, openStandIn: () => (mockWorld.server ??= actual.openStandIn()) };
});

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };
const app = freshAppForEachTest();
afterEach(() => {
  mockWorld.server = null;
  jest.clearAllMocks();
});

const pass = () => act(() => jest.advanceTimersByTimeAsync(1000));
const button = (name) => screen.queryByRole('button', { name });

async function press(name) {
  await fireEvent.press(button(name));
  await pass();
  await pass();
}

async function launchBy(link) {
  mockWorld.launchLink = link;
  await render(
    <AppStateContext value={app.state}>
      <GestureRoot>
        <SafeAreaProvider initialMetrics={METRICS}>
          <Navigation />
        </SafeAreaProvider>
      </GestureRoot>
    </AppStateContext>,
  );
  await pass();
}

async function receiveInSettings(url) {
  await launchBy(null);
  await press('Settings');
  mockWorld.launchLink = url;
  await act(() => Linking.addEventListener.mock.lastCall[1]({ url }));
  await pass();
}

describe.each([
  ['closed', launchBy],
  ['running', receiveInSettings],
])('with the app %s', (_state, receive) => {
  test.each([
    ['an invite', (link) => link],
    ['an invite that a chat app added to', (link) => link.replace('#', '?utm_source=chat#')],
    ['an invite handed over by the browser', (link) => `voiceshoppinglist://join?link=${encodeURIComponent(link)}`],
  ])('%s is shown, joined only on Accept, and then forgotten', async (_kind, dress) => {
    const { share } = await sharedGrocer('limes');
    await receive(dress(share.inviteLink));
    expect(app.saved()).toEqual([]);
    await press('Accept');
    expect(screen.getByRole('checkbox', { name: 'limes' })).toBeOnTheScreen();
    expect(mockWorld.launchLink).toBeNull();
  });

  test('an invite to another server is refused', async () => {
    const { share } = await sharedGrocer('limes');
    await receive(`voiceshoppinglist://join?link=${encodeURIComponent(share.inviteLink.replace('lists.', 'other.'))}`);
    expect(screen.getByText(t('join.otherServer', { server: 'https://other.example' }))).toBeOnTheScreen();
    expect(button('Accept')).toBeNull();
  });
});

test('the system’s share sheet gets an invite that works, and closing it leaves the list shared', async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  const { bob } = await sharedGrocer('limes');
  await app.type('figs');
  await launchBy(null);
  await press('Share');
  await press(t('share.send'));
  await bob.join({ inviteLink: sheet.mock.lastCall[0].message });
  expect(bob.list).toContain('All: figs');
  expect(button('Stop sharing')).toBeOnTheScreen();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ItemIcon } from '../components/icon/item-icon';
import { Navigation } from '../navigation';
import { AppStateContext } from '../state/context';
import { freshAppForEachTest } from '../state/testing/fresh-app';
import { t } from '../translations';

// Every line draws one icon, so its calls count the lines that render.
jest.mock('../components/icon/item-icon', () => ({ ItemIcon: jest.fn(() => null) }));
jest.mock('expo-linking', () => ({ getLinkingURL: () => null }));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const app = freshAppForEachTest();

async function show() {
  await render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={METRICS}>
        <AppStateContext value={app.state}>
          <Navigation />
        </AppStateContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await pass(500);
}

// The presets double the text size, which leaves no room for icons.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

test('check 7: market mode', async () => {
  await app.openStore('Costco');
  await app.type('apples, bread, milk');
  const [first, second, third] = app.state.pages.rows.map(({ face }) => face.name);
  await show();
  await fireEvent.press(screen.getByRole('button', { name: 'Start shopping' }));
  expect(screen.getByText(first)).toBeOnTheScreen();
  expect(screen.getByText(/remaining 3/)).toBeOnTheScreen();
  const { token, name } = app.marketActivity.card;
  expect(name).toBe(first);

  // The second tap repeats the first, on a card that is out of date by then.
  for (let taps = 0; taps < 2; taps++) {
    await act(() => app.marketActivity.tap(token));
    expect(app.saved()).toEqual([second, third].sort());
    expect(screen.queryByText(first)).toBeNull();
    expect(screen.getByText(second)).toBeOnTheScreen();
    expect(screen.getByText(/remaining 2/)).toBeOnTheScreen();
    expect(app.marketActivity.card).toMatchObject({ name: second, caption: expect.stringContaining('remaining 2') });
  }
});

test('holding the bag writes what was said into the notebook', async () => {
  app.recognizer.willHear('milk and eggs');
  await show();
  const bag = screen.getByRole('button', { name: t('notebook.speak') });
  await fireEvent(bag, 'pressIn');
  await pass(1000);
  expect(screen.getByText(/milk and eggs/)).toBeOnTheScreen();
  await fireEvent(bag, 'pressOut');
  await pass(300);
  expect(app.saved()).toEqual([]);
  await pass(2000);
  await pass(500);
  expect(screen.getByRole('checkbox', { name: /milk/ })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: /eggs/ })).not.toBeChecked();
  expect(app.saved()).toEqual(['eggs', 'milk']);
});

test('a tick among 3,000 items re-renders only its own line', async () => {
  const [apples, milk] = app.state.intake.understand('apples, milk', { spoken: false }).items;
  await app.replica.addItems([apples]);
  const others = Array.from({ length: 2999 }, (_, index) => ({ ...milk, name: `milk ${index}` }));
  while (others.length > 0) await app.replica.addItems(others.splice(0, 100));
  await show();
  expect(app.saved()).toHaveLength(3000);
  expect(screen.getAllByRole('checkbox').length).toBeGreaterThan(5);

  ItemIcon.mockClear();
  await fireEvent.press(screen.getByRole('checkbox', { name: /apples/ }));
  await pass(1000);
  expect(screen.getByRole('checkbox', { name: /apples/ })).toBeChecked();
  expect(app.saved()).toHaveLength(2999);
  expect(new Set(ItemIcon.mock.calls.map(([{ iconKey }]) => iconKey))).toEqual(new Set([apples.iconKey]));
});

// A phone gives a view a new parent when one above it is flattened or unflattened, and a field that moves loses the keyboard.
test('scrolling and a dialog change nothing that would give an open editor a new parent', async () => {
  await app.type('apples, milk');
  await show();
  await fireEvent.press(screen.getByRole('button', { name: 'Edit milk' }));
  const field = screen.getByLabelText('Item name');
  const above = (view) => (view.parent ? [view.parent, ...above(view.parent)] : []);
  const list = above(field).find(({ type }) => type === 'RCTScrollView');
  const keepsPlace = list.props.maintainVisibleContentPosition;
  expect(keepsPlace).toBeDefined();

  const size = { width: 390, height: 844 };
  await fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { y: 300 }, contentSize: size, layoutMeasurement: size },
  });
  expect(list.props.maintainVisibleContentPosition).toEqual(keepsPlace);

  await fireEvent.press(screen.getByRole('button', { name: 'New store' }));
  const covered = above(field).filter(({ props }) => props.inert);
  expect(covered.map(({ props }) => props.collapsable)).toEqual([false]);
});

test('a drag ticks nothing, and swallows no later tap, even if the phone never reports its end', async () => {
  await app.type('apples, milk');
  await show();
  const box = (name) => screen.getByRole('checkbox', { name });
  const at = (pageY) => ({ nativeEvent: { pageX: 70, pageY } });
  await fireEvent(box('milk'), 'touchStart', at(200));
  await fireEvent(box('milk'), 'press', at(300));
  expect(box('milk')).not.toBeChecked();

  for (const name of ['milk', 'apples']) await fireEvent(box(name), 'touchStart', at(500));
  await fireEvent(box('milk'), 'touchStart', at(200));
  await fireEvent(box('milk'), 'press', at(202));
  // A screen reader's activation comes with no touch.
  await fireEvent(box('apples'), 'press', { nativeEvent: {} });
  await pass();
  expect(app.saved()).toEqual([]);
});

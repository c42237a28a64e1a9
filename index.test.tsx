import './test/support/nativeModuleMocks';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppRegistry } from 'react-native';

import { SAMPLE_ROOM_IDS } from '@/demo/sampleRooms';

// `require.context` exists only in Metro.
jest.mock('@/components/layout/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/internal/testing').requireContext(`${__dirname}/app`),
}));

// Fake timers keep React Query's cache timers from outliving the test.
jest.useFakeTimers();
// With an empty cache, Jest transforms the whole app during these tests.
jest.setTimeout(600_000);

const WAIT = { timeout: 20_000 };
let RootComponent;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  RootComponent = registerComponent.mock.lastCall[1]();
});

afterEach(() => jest.requireMock('expo-sqlite').deleteAllDatabases());

test('the production entry point opens on Welcome', async () => {
  render(<RootComponent />);
  expect(await screen.findByRole('button', { name: 'Sign in / Create account' }, WAIT)).toBeOnTheScreen();
});

async function startDemo() {
  render(<RootComponent />);
  fireEvent.press(await screen.findByText('Try the demo', {}, WAIT));
  return screen.findByText('9 rooms · 121.7 m²', {}, WAIT);
}

test('the demo opens on the native adapters', async () => {
  expect(await startDemo()).toBeOnTheScreen();
});

test.each([
  ['/plan', /This week/],
  ['/file', 'Sofa receipt'],
  ['/inbox', 'Riverside Plumbing'],
  [`/rooms/${SAMPLE_ROOM_IDS.livingRoom}`, '20.2 m²'],
  ['/reminders/new', 'Date'],
  ['/scan', /Scan/],
  ['/furnish', 'Add furniture'],
  ['/renovate', 'Insulation'],
  ['/fix/new', /Step 1/],
])('%s renders on the native adapters', async (path, expectedText) => {
  await startDemo();
  act(() => router.navigate(path));
  expect(await screen.findAllByText(expectedText, {}, WAIT)).not.toHaveLength(0);
});

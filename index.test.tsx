import './test/support/nativeModuleMocks';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// `require.context` exists only in Metro.
jest.mock('@/components/layout/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/internal/testing').requireContext(`${__dirname}/app`),
}));

// Fake timers keep React Query's cache timers from outliving the test.
jest.useFakeTimers();

const WAIT = { timeout: 20_000 };
let RootComponent;

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('./index');
  RootComponent = registerComponent.mock.lastCall[1]();
}, 600_000);

afterEach(() => jest.requireMock('expo-sqlite').deleteAllDatabases());

test('the production entry point opens on Welcome', async () => {
  render(<RootComponent />);
  expect(await screen.findByRole('button', { name: 'Sign in / Create account' }, WAIT)).toBeOnTheScreen();
}, 600_000);

test('the demo opens on the native adapters', async () => {
  render(<RootComponent />);
  fireEvent.press(await screen.findByRole('button', { name: 'Try the demo' }, WAIT));
  expect(await screen.findByText('9 rooms · 121.7 m²', {}, WAIT)).toBeOnTheScreen();
});

import { parseReleaseApiUrl } from './environment';

test('a release build accepts a public HTTPS address', () => {
  expect(parseReleaseApiUrl('https://api.example.org')).toBe('https://api.example.org');
});

test.each([
  undefined,
  'http://api.example.org',
  'https://localhost:4000',
  'https://192.168.1.20',
  'https://[::1]',
  'https://laptop.local',
])('a release build refuses the address %s', (value) => {
  expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});

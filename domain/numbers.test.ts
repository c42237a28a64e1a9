import { formatArea, formatDimensions, parseDecimal } from './numbers';

test.each([
  ['3.5', 3.5],
  ['3,5', 3.5],
  [' 4 ', 4],
  [',5', 0.5],
  ['4,', 4],
  ['3.5 m', 3.5],
])('parseDecimal reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'wide', '3,5,1', '3 5', '-2', '1e3', '350 cm'])('parseDecimal rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('an area of exactly 11.55 m² rounds up', () => {
  expect(formatArea(3.5 * 3.3)).toBe('11.6 m²');
});

test('dimensions keep a significant second decimal', () => {
  expect(formatDimensions(4, 3.25)).toBe('4.0 × 3.25 m');
});

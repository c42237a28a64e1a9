import { formatSharedDimensions, getDescriptionAfterTitle, getRequestTitle } from './describe';

describe('getRequestTitle', () => {
  it('uses the first line of the description', () => {
    expect(getRequestTitle({ description: '\n Dripping tap \r\nSince Monday', category: 'plumbing' })).toBe(
      'Dripping tap',
    );
  });

  it('uses the category when the description is empty', () => {
    expect(getRequestTitle({ description: ' ', category: 'roof' })).toBe('Roof');
  });

  it('truncates a long line without splitting a surrogate pair', () => {
    expect(getRequestTitle({ description: '🚰'.repeat(100), category: null })).toBe(`${'🚰'.repeat(79)}…`);
  });
});

it('formats dimensions with one or two decimals', () => {
  expect(formatSharedDimensions({ widthM: 4, lengthM: 3.21479 })).toBe('4.0 × 3.21 m');
});

it.each([
  { description: 'Dripping tap', expected: '' },
  { description: 'Dripping tap\nSince Monday', expected: 'Since Monday' },
  { description: 'a'.repeat(90), expected: 'a'.repeat(90) },
])('gives the text that the title of "$description" leaves out', ({ description, expected }) => {
  expect(getDescriptionAfterTitle({ description, category: null })).toBe(expected);
});

import { sanitizeFileName } from './fileNames';

it.each([
  ['Förmlich.pdf', 'Förmlich.pdf'],
  ['Fo\u0308rmlich.pdf', 'Förmlich.pdf'],
  ['../Rent 01/2027: paid?.pdf', 'Rent 01 2027 paid.pdf'],
  ['???.jpg', 'File.jpg'],
  [`${'é'.repeat(200)}.pdf`, `${'é'.repeat(60)}.pdf`],
])('sanitizes %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

import { emailFormSchema, extractCode } from './signInForm';

test.each([
  ['123 456', '123456'],
  ['12', '12'],
  ['1234567', '123456'],
  ['Valid for 10 minutes: 042-917', '042917'],
])('the code in "%s" is %s', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test('an e-mail address is trimmed and lower-cased', () => {
  expect(emailFormSchema.parse({ email: ' Ada@Example.org ' })).toEqual({ email: 'ada@example.org' });
});

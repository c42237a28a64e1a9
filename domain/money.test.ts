import fc from 'fast-check';

import { formatAmountInput, formatMoney, getCurrencySymbol, parseAmount, roundAmount, sumAmounts } from './money';

describe('parseAmount', () => {
  it.each([
    ['5,99', 5.99],
    ['5.99', 5.99],
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1 234,56', 1234.56],
    ['1\u202f234,56 €', 1234.56],
    ["1'234.50", 1234.5],
    ['1,23,456.78', 123456.78],
    ['1.234.567', 1234567],
    [' £ 64.2 ', 64.2],
    ['12 eur', 12],
    ['12,-', 12],
    ['.5', 0.5],
    ['12.', 12],
    ['１２．５', 12.5],
    ['0', 0],
  ])('reads %j as %d in every locale', (text, expectedAmount) => {
    expect(parseAmount(text, 'EUR', 'en-GB')).toEqual({ amount: expectedAmount });
    expect(parseAmount(text, 'EUR', 'de-DE')).toEqual({ amount: expectedAmount });
  });

  it.each([
    ['', 'empty'],
    ['abc', 'invalid'],
    ['£', 'invalid'],
    ['12k', 'invalid'],
    ['1e5', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12 50', 'invalid'],
    ['1,234,56', 'invalid'],
    ['-5', 'negative'],
    ['£-5', 'negative'],
    ['0.125', 'tooManyDecimals'],
    ['1000000000', 'tooLarge'],
  ])('rejects %j as %s', (text, expectedError) => {
    expect(parseAmount(text, 'GBP', 'en-GB')).toEqual({ error: expectedError });
  });

  it("reads three digits after the locale's group separator as thousands", () => {
    expect(parseAmount('1,234', 'GBP', 'en-GB')).toEqual({ amount: 1234 });
    expect(parseAmount('1.234', 'EUR', 'de-DE')).toEqual({ amount: 1234 });
  });

  it("rejects three digits after the locale's decimal separator as ambiguous", () => {
    expect(parseAmount('1.234', 'GBP', 'en-GB')).toEqual({ error: 'ambiguous' });
  });

  it('reads either separator as grouping in a currency without decimals', () => {
    expect(parseAmount('1.200', 'JPY', 'en-GB')).toEqual({ amount: 1200 });
    expect(parseAmount('¥1,200', 'JPY', 'en-GB')).toEqual({ amount: 1200 });
  });

  it('rejects a fraction in a currency without decimals', () => {
    expect(parseAmount('12.5', 'JPY', 'en-GB')).toEqual({ error: 'tooManyDecimals' });
  });

  it('reads back every amount that formatAmountInput writes', () => {
    const currencies = fc.constantFrom('GBP', 'JPY', 'KWD');
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR');
    fc.assert(
      fc.property(fc.nat(999_999_999), currencies, locales, (thousandths, currency, locale) => {
        const amount = roundAmount(thousandths / 1000, currency);
        expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toEqual({ amount });
      }),
    );
  });
});

describe('formatMoney', () => {
  it("shows the currency's decimals by default", () => {
    expect(formatMoney(849, 'GBP', { locale: 'en-GB' })).toBe('£849.00');
  });

  it('shows no decimals for a currency without them', () => {
    expect(formatMoney(1200, 'JPY', { locale: 'en-US' })).toBe('¥1,200');
  });

  it('omits the decimals of whole amounts only when decimals is auto', () => {
    expect(formatMoney(1150, 'GBP', { decimals: 'auto', locale: 'en-GB' })).toBe('£1,150');
    expect(formatMoney(64.2, 'GBP', { decimals: 'auto', locale: 'en-GB' })).toBe('£64.20');
  });
});

it('sums amounts without a floating-point error', () => {
  expect(sumAmounts([0.1, 0.2], 'GBP')).toBe(0.3);
});

it('rounds half a minor unit up', () => {
  expect(roundAmount(1.005, 'GBP')).toBe(1.01);
});

it('returns the symbol of a currency', () => {
  expect(getCurrencySymbol('EUR', 'de-DE')).toBe('€');
});

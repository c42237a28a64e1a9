import { applyPrefill, EMPTY_RECEIPT_VALUES } from './prefill';

const RECEIPT = { amount: 1200, date: '2027-01-06' };
const RECEIPT_VALUES = { amount: '1200', date: '2027-01-06' };

it('fills and marks empty fields', () => {
  expect(applyPrefill(EMPTY_RECEIPT_VALUES, EMPTY_RECEIPT_VALUES, RECEIPT, 'JPY')).toEqual({
    values: RECEIPT_VALUES,
    prefill: RECEIPT_VALUES,
  });
});

it('keeps an amount that the resident typed', () => {
  expect(applyPrefill({ amount: '5', date: '' }, EMPTY_RECEIPT_VALUES, RECEIPT, 'JPY')).toEqual({
    values: { amount: '5', date: '2027-01-06' },
    prefill: { amount: '', date: '2027-01-06' },
  });
});

it('keeps a pre-filled amount that the resident corrected', () => {
  const { values } = applyPrefill({ ...RECEIPT_VALUES, amount: '1250' }, RECEIPT_VALUES, { amount: 300 }, 'JPY');
  expect(values.amount).toBe('1250');
});

it('clears the values of the previous receipt when the next one has none', () => {
  expect(applyPrefill(RECEIPT_VALUES, RECEIPT_VALUES, {}, 'JPY').values).toEqual(EMPTY_RECEIPT_VALUES);
});

import { buildRecord } from '@/test/support/recordFactories';

import { createCostFormSchema, getCostChanges, type CostFormValues } from './costForm';
import { getMonthlyAmount, getMonthlyTotal, getYearlyTotal, groupByCategory } from './totals';
import { findTypicalCost } from './typicalCosts';

function parseForm(values: Partial<CostFormValues>) {
  const defaults = { category: 'energy', label: '', billedAmount: '120', billingPeriod: 'month', isEstimate: false };
  return createCostFormSchema('GBP').parse({ ...defaults, ...values });
}

const buildLine = (values: Partial<CostFormValues>) => buildRecord('costLine', parseForm(values));

describe('totals', () => {
  it('adds 0.10 and 0.20 to exactly 0.30', () => {
    const lines = [buildLine({ billedAmount: '0.10' }), buildLine({ billedAmount: '0,20' })];
    expect(getMonthlyTotal(lines, 'GBP')).toBe(0.3);
  });

  it.each([
    [100, 'month', 'GBP', 100],
    [100, 'quarter', 'GBP', 33.33],
    [1758, 'year', 'GBP', 146.5],
    [10_000, 'year', 'JPY', 833],
  ] as const)('converts %d a %s in %s to %d a month', (amount, period, currency, expectedAmount) => {
    expect(getMonthlyAmount(amount, period, currency)).toBe(expectedAmount);
  });

  it('keeps rounding errors out of the yearly total', () => {
    expect(getYearlyTotal([buildLine({ billedAmount: '100', billingPeriod: 'year' })], 'GBP')).toBe(100);
  });

  it('orders categories by their totals', () => {
    const lines = [
      buildLine({ category: 'energy', billedAmount: '100' }),
      buildLine({ category: 'other', billedAmount: '60' }),
      buildLine({ category: 'other', billedAmount: '70' }),
    ];
    expect(groupByCategory(lines, 'GBP')).toMatchObject([
      { category: 'other', monthlyTotal: 130 },
      { category: 'energy', monthlyTotal: 100 },
    ]);
  });
});

describe('the form', () => {
  it('stores a blank label as null', () => {
    expect(parseForm({ label: '  ' }).label).toBeNull();
  });

  it.each(['', '-5', 'ten', '1.2345'])('refuses the amount "%s"', (billedAmount) => {
    expect(() => parseForm({ billedAmount })).toThrow();
  });

  it('writes both amounts when the period changes', () => {
    expect(getCostChanges(parseForm({}), parseForm({ billingPeriod: 'year' }))).toEqual({
      billedAmount: 120,
      billingPeriod: 'year',
      monthlyAmount: 10,
    });
  });

  it('writes no amount when only the label changes', () => {
    expect(getCostChanges(parseForm({}), parseForm({ label: 'Gas' }))).toEqual({ label: 'Gas' });
  });
});

describe('findTypicalCost', () => {
  it('gives the amount with its date', () => {
    expect(findTypicalCost({ countryCode: 'GB', currency: 'GBP' }, 'energy')).toMatchObject({
      basis: expect.stringContaining('January to March 2026'),
      options: [{ yearlyAmount: 1758 }],
    });
  });

  it.each([
    ['IE', 'EUR'],
    ['GB', 'EUR'],
  ])('has no figure for a home in %s that uses %s', (countryCode, currency) => {
    expect(findTypicalCost({ countryCode, currency }, 'energy')).toBeUndefined();
  });
});

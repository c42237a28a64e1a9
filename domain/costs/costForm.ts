import { z } from 'zod';

import { createAmountSchema } from '@/domain/amountSchema';
import { getChangedFields } from '@/domain/changedFields';
import { formatAmountInput } from '@/domain/money';
import { createTextSchema, MAX_TITLE_LENGTH } from '@/domain/textSchemas';
import type { CostLine, RecordFields } from '@/types/records';

import { BILLING_PERIODS, COST_CATEGORIES, getMonthlyAmount, type BillingPeriod, type CostCategory } from './totals';

export type CostFields = RecordFields<'costLine'>;

export interface CostFormValues {
  category: CostCategory;
  label: string;
  billedAmount: string;
  billingPeriod: BillingPeriod;
  isEstimate: boolean;
}

export function createCostFormSchema(currency: string): z.ZodType<CostFields, CostFormValues> {
  return z
    .object({
      category: z.enum(COST_CATEGORIES),
      label: createTextSchema(MAX_TITLE_LENGTH).transform((label) => label || null),
      billedAmount: createAmountSchema(currency),
      billingPeriod: z.enum(BILLING_PERIODS),
      isEstimate: z.boolean(),
    })
    .transform((fields) => ({
      ...fields,
      monthlyAmount: getMonthlyAmount(fields.billedAmount, fields.billingPeriod, currency),
    }));
}

export function getCostFormValues(line: CostLine, currency: string): CostFormValues {
  const { category, label, billedAmount, billingPeriod, isEstimate } = line;
  return {
    category,
    label: label ?? '',
    billedAmount: formatAmountInput(billedAmount, currency),
    billingPeriod,
    isEstimate,
  };
}

/** The amounts and the period change together, so that a concurrent edit cannot make them disagree. */
export function getCostChanges(initial: CostFields, edited: CostFields): Partial<CostFields> {
  const changes = getChangedFields(initial, edited);
  if (!('billedAmount' in changes || 'billingPeriod' in changes)) return changes;
  const { billedAmount, billingPeriod, monthlyAmount } = edited;
  return { ...changes, billedAmount, billingPeriod, monthlyAmount };
}

import { z } from 'zod';

import { createAmountSchema } from '@/domain/amountSchema';
import type { RenovationIdea } from '@/types/records';

export type IdeaValues = Pick<RenovationIdea, 'estCost' | 'currency' | 'status'>;
export type IdeaFormValues = Omit<IdeaValues, 'estCost'> & { estCost: string };

export const IDEA_STATUSES = ['idea', 'planned', 'done'] as const satisfies IdeaValues['status'][];

/** The amount's rules depend on the currency, which is a field of the same form. */
export function createIdeaSchema(currency: string): z.ZodType<IdeaValues, IdeaFormValues> {
  return z.object({ estCost: createAmountSchema(currency), currency: z.string(), status: z.enum(IDEA_STATUSES) });
}

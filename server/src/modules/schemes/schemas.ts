import { z } from 'zod';

import { dateSchema, defineNullable, noteSchema, titleSchema } from '../../http/fields.js';

/** Strict, because a misspelt criterion would otherwise be dropped and the scheme shown to every home. */
const criteriaSchema = z.strictObject({
  countryIn: z.array(z.string().regex(/^[A-Z]{2}$/)).min(1),
  maxBuildYear: z.int().min(1000).max(9999).optional(),
  minAgeYears: z.int().min(1).optional(),
  energyLabelIn: z
    .array(z.string().regex(/^[A-H](\d|\+{1,4})?$/))
    .min(1)
    .optional(),
  tenureIn: z
    .array(z.enum(['owner', 'tenant']))
    .min(1)
    .optional(),
});

export const schemeSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9-]{1,100}$/),
    title: titleSchema,
    description: noteSchema.min(1),
    criteria: criteriaSchema,
    otherConditions: z.array(noteSchema.min(1)).meta({ description: 'Conditions that the app cannot check.' }),
    sourceUrl: z.url({ protocol: /^https$/ }),
    checkedOn: dateSchema.meta({ description: 'The date on which the facts were taken from the source.' }),
    endsOn: defineNullable(dateSchema).meta({ description: 'The last date on which the app shows the scheme.' }),
  })
  .meta({ id: 'Scheme' });

export type Scheme = z.output<typeof schemeSchema>;

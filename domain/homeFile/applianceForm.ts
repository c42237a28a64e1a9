import { z } from 'zod';

import { t } from '@/i18n';
import type { Appliance, RecordFields } from '@/types/records';

import { createTextSchema, createTitleSchema, MAX_TITLE_LENGTH } from '../textSchemas';

const optionalTextSchema = createTextSchema(MAX_TITLE_LENGTH).transform((text) => text || null);

export const applianceFormSchema = z
  .object({
    name: createTitleSchema(t('homeFile.applianceForm.nameRequired')),
    brand: optionalTextSchema,
    modelNumber: optionalTextSchema,
    serialNumber: optionalTextSchema,
    purchaseDate: z.string().nullable(),
    warrantyEnd: z.string().nullable(),
    roomId: z.string().nullable(),
  })
  .refine(({ purchaseDate, warrantyEnd }) => !purchaseDate || !warrantyEnd || purchaseDate <= warrantyEnd, {
    path: ['warrantyEnd'],
    error: t('homeFile.applianceForm.warrantyBeforePurchase'),
  }) satisfies z.ZodType<RecordFields<'appliance'>>;

export type ApplianceFormValues = z.input<typeof applianceFormSchema>;

export function getApplianceValues(appliance: Partial<Appliance>): ApplianceFormValues {
  return {
    name: appliance.name ?? '',
    brand: appliance.brand ?? '',
    modelNumber: appliance.modelNumber ?? '',
    serialNumber: appliance.serialNumber ?? '',
    purchaseDate: appliance.purchaseDate ?? null,
    warrantyEnd: appliance.warrantyEnd ?? null,
    roomId: appliance.roomId ?? null,
  };
}

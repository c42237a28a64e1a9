import { z } from 'zod';

import { parseDecimal } from '@/domain/numbers';
import { t } from '@/i18n';

import { MAXIMUM_ITEM_SIZE_M, MINIMUM_ITEM_SIZE_M } from './catalog';

function describeRange(): string {
  return t('furnish.sizeRange', { minimum: MINIMUM_ITEM_SIZE_M, maximum: MAXIMUM_ITEM_SIZE_M });
}

const sizeSchema = z
  .string()
  .transform(parseDecimal)
  .pipe(
    z
      .number({ error: describeRange })
      .min(MINIMUM_ITEM_SIZE_M, { error: describeRange })
      .max(MAXIMUM_ITEM_SIZE_M, { error: describeRange }),
  );

export const itemSizeSchema = z.object({ widthM: sizeSchema, depthM: sizeSchema });

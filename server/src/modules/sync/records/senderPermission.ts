import { z } from 'zod';

import { idSchema } from '../../../http/fields.js';
import { baseRecordSchema } from './common.js';

export const senderPermissionSchema = baseRecordSchema
  .extend({ companyId: idSchema, allowed: z.boolean() })
  .meta({ id: 'SenderPermission' });

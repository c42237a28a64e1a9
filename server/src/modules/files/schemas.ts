import { z } from 'zod';

import { fileUrlSchema } from '../../http/fields.js';

export const uploadResponseSchema = z.object({ fileUrl: fileUrlSchema }).meta({ id: 'UploadResponse' });

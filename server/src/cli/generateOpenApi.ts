import { writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';

import { errorSchema } from '../http/errors.js';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '../modules/auth/schemas.js';
import { uploadResponseSchema } from '../modules/files/schemas.js';
import { geocodeResultSchema } from '../modules/geocode/schemas.js';
import { pullResponseSchema, pushRequestSchema, pushResponseSchema } from '../modules/sync/schemas.js';

const document = new OpenApiGeneratorV31([
  errorSchema,
  codeRequestSchema,
  sessionSchema,
  verifyRequestSchema,
  uploadResponseSchema,
  geocodeResultSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
]).generateDocument({ openapi: '3.1.0', info: { title: 'Lintel API', version: '1.0.0' } });

await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);

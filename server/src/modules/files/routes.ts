import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { defineRoute, fileDownloadSchema } from '../../http/defineRoute.js';
import { idSchema } from '../../http/fields.js';
import { residentAuthentication } from '../auth/sessions.js';
import { uploadResponseSchema } from './schemas.js';
import { openFileDownload, storeFile } from './service.js';

const uploadRoute = defineRoute(
  {
    method: 'post',
    path: '/files',
    summary: 'Upload an image or a PDF. A repeated id stores nothing.',
    authentication: residentAuthentication,
    isMultipart: true,
    body: z.object({ id: idSchema.optional() }),
    response: { status: 201, description: 'Stored', schema: uploadResponseSchema },
    errors: { 413: 'file_too_large, image_too_large, storage_full', 415: 'unsupported_file_type', 422: 'corrupt_file' },
  },
  async ({ context, principal, body, file }) => {
    const id = body.id ?? randomUUID();
    await storeFile(context, principal.homeId, id, file);
    return { fileUrl: `/files/${id}` };
  },
);

const downloadRoute = defineRoute(
  {
    method: 'get',
    path: '/files/{id}',
    summary: "Download one of the home's files",
    authentication: residentAuthentication,
    params: z.object({ id: idSchema }),
    response: { status: 200, description: 'The content, as an attachment', schema: fileDownloadSchema },
    errors: { 404: 'not_found' },
  },
  ({ context, principal, params }) => openFileDownload(context, principal.homeId, params.id),
);

export const fileRoutes = [uploadRoute, downloadRoute];

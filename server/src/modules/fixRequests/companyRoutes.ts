import { z } from 'zod';

import { defineRoute, fileDownloadSchema } from '../../http/defineRoute.js';
import { idSchema } from '../../http/fields.js';
import { companyAuthentication } from '../companies/authentication.js';
import { runWithUniformDuration } from '../companies/delivery.js';
import { deliverReply, getGrant, openGrantedPhoto, toReceivedRequest } from './companyService.js';
import { GRANT_PAGE_SIZE, listGrants } from './grants.js';
import { receivedRequestSchema, replyBodySchema } from './schemas.js';

const indexSchema = z.coerce.number().int().min(0);

const listRoute = defineRoute(
  {
    method: 'get',
    path: '/company/fix-requests',
    summary: `List the open requests sent to the company, newest first, ${GRANT_PAGE_SIZE} at a time`,
    authentication: companyAuthentication,
    query: z.object({ offset: indexSchema.default(0) }),
    response: { status: 200, description: 'The frozen payloads', schema: z.array(receivedRequestSchema) },
  },
  async ({ context, principal, query }) =>
    (await listGrants(context.database, principal.id, query.offset)).map(toReceivedRequest),
);

const photoRoute = defineRoute(
  {
    method: 'get',
    path: '/company/fix-requests/{id}/photos/{index}',
    summary: 'Download a shared photo as a JPEG without metadata',
    authentication: companyAuthentication,
    params: z.object({ id: idSchema, index: indexSchema }),
    response: { status: 200, description: 'The photo', schema: fileDownloadSchema },
    errors: { 404: 'not_found' },
  },
  async ({ context, principal, params }) =>
    openGrantedPhoto(context, await getGrant(context.database, principal.id, params.id), params.index),
);

const replyRoute = defineRoute(
  {
    method: 'post',
    path: '/company/fix-requests/{id}/replies',
    summary: 'Reply to a request, optionally proposing a date',
    authentication: companyAuthentication,
    params: z.object({ id: idSchema }),
    body: replyBodySchema,
    response: { status: 202, description: 'The same whether the reply is delivered or dropped' },
    errors: { 404: 'not_found' },
  },
  ({ context, principal, params, body: { body, scheduledAt } }) =>
    runWithUniformDuration(() =>
      deliverReply(context.database, principal.id, params.id, {
        body,
        scheduledAt: scheduledAt ? new Date(scheduledAt).toISOString() : null,
      }),
    ),
);

export const receivedRequestRoutes = [listRoute, photoRoute, replyRoute];

import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { idSchema } from '../../http/fields.js';
import { residentAuthentication } from '../auth/sessions.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimit.js';
import { fixRequestSchema } from '../sync/records/fixRequest.js';
import { receivedRequestRoutes } from './companyRoutes.js';
import { finishRequest, scheduleRequest, sendRequest } from './residentService.js';
import { appointmentSchema, sendBodySchema } from './schemas.js';

const SEND_RATE_LIMIT: RateLimit = {
  name: 'fix_requests',
  maxCount: 30,
  windowSeconds: 3600,
  errorCode: 'too_many_requests',
};

const ACTION_CONTRACT = {
  method: 'post',
  authentication: residentAuthentication,
  params: z.object({ id: idSchema }),
  response: { status: 200, description: 'The request. Repeating the call changes nothing.', schema: fixRequestSchema },
  errors: { 404: 'fix_request_not_found', 409: 'invalid_status' },
} as const;

const sendRoute = defineRoute(
  {
    ...ACTION_CONTRACT,
    path: '/fix-requests/{id}/send',
    summary: "Freeze the previewed payload and give the draft's company access to it",
    body: sendBodySchema,
    errors: {
      400: 'incomplete_request, company_unavailable, payload_mismatch, invalid_photo',
      404: 'fix_request_not_found',
      429: SEND_RATE_LIMIT.errorCode,
    },
  },
  async ({ context, principal, params, body }) => {
    await consumeRateLimit(context.database, SEND_RATE_LIMIT, principal.id);
    return sendRequest(context.database, principal, params.id, body);
  },
);

const scheduleRoute = defineRoute(
  {
    ...ACTION_CONTRACT,
    path: '/fix-requests/{id}/schedule',
    summary: 'Confirm the appointment of an answered request',
    body: z.object({ scheduledAt: appointmentSchema }),
  },
  ({ context, principal, params, body }) =>
    scheduleRequest(context.database, principal.homeId, params.id, new Date(body.scheduledAt)),
);

const cancelRoute = defineRoute(
  {
    ...ACTION_CONTRACT,
    path: '/fix-requests/{id}/cancel',
    summary: "Cancel a sent request and end the company's access",
  },
  ({ context, principal, params }) => finishRequest(context.database, principal.homeId, params.id, 'cancelled'),
);

const closeRoute = defineRoute(
  {
    ...ACTION_CONTRACT,
    path: '/fix-requests/{id}/close',
    summary: "Close a scheduled request and end the company's access",
  },
  ({ context, principal, params }) => finishRequest(context.database, principal.homeId, params.id, 'closed'),
);

export const fixRequestRoutes = [sendRoute, scheduleRoute, cancelRoute, closeRoute, ...receivedRequestRoutes];

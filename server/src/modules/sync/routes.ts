import { defineRoute } from '../../http/defineRoute.js';
import { residentAuthentication } from '../auth/sessions.js';
import { pullChanges } from './pull.js';
import { pushChanges } from './push.js';
import {
  MAX_SYNC_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './schemas.js';

const pushRoute = defineRoute(
  {
    method: 'post',
    path: '/sync/push',
    summary: 'Store up to 500 changed records. Idempotent.',
    authentication: residentAuthentication,
    body: pushRequestSchema,
    maxBodyBytes: MAX_SYNC_BYTES,
    response: { status: 200, description: 'The result of each change', schema: pushResponseSchema },
  },
  ({ context, principal, body }) => pushChanges(context.database, principal.homeId, body.changes),
);

const pullRoute = defineRoute(
  {
    method: 'get',
    path: '/sync/pull',
    summary: 'Fetch the records that changed after a cursor, tombstones included',
    authentication: residentAuthentication,
    query: pullQuerySchema,
    response: { status: 200, description: 'Up to 1,000 records and about 5 MB', schema: pullResponseSchema },
  },
  ({ context, principal, query }) => pullChanges(context.database, principal.homeId, query.since),
);

export const syncRoutes = [pushRoute, pullRoute];

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { HttpError } from '../../http/errors.js';

const healthRoute = defineRoute(
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    authentication: null,
    response: { status: 200, description: 'Healthy', schema: z.object({ status: z.literal('ok') }) },
    errors: { 503: 'database_unavailable' },
  },
  async ({ context }) => {
    await context.database.execute(sql`select 1`).catch((error: unknown) => {
      context.logger.error({ err: error }, 'Health check failed');
      throw new HttpError(503, 'database_unavailable', 'The database does not answer');
    });
    return { status: 'ok' as const };
  },
);

export const healthRoutes = [healthRoute];

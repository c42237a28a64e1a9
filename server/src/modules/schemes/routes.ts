import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { residentAuthentication } from '../auth/sessions.js';
import { schemeSchema } from './schemas.js';
import { readSchemes } from './schemeFile.js';

const listSchemesRoute = defineRoute(
  {
    method: 'get',
    path: '/schemes',
    summary: 'List grants, loans and tax reductions; the app matches them to the home',
    authentication: residentAuthentication,
    response: { status: 200, description: 'The schemes of all countries', schema: z.array(schemeSchema) },
  },
  () => readSchemes(),
);

export const schemeRoutes = [listSchemesRoute];

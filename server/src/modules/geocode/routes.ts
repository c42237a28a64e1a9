import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { shortTextSchema } from '../../http/fields.js';
import { residentAuthentication } from '../auth/sessions.js';
import { countryCodeSchema, geocodeResultSchema } from './schemas.js';
import { searchAddresses } from './service.js';

const geocodeRoute = defineRoute(
  {
    method: 'get',
    path: '/geocode',
    summary: 'Search towns and imported addresses as the resident types',
    authentication: residentAuthentication,
    query: z.object({
      q: shortTextSchema.trim(),
      country: countryCodeSchema
        .optional()
        .meta({ description: 'ISO 3166-1 alpha-2 code of the country to rank first.' }),
    }),
    response: { status: 200, description: 'Up to 8 matches, best first', schema: z.array(geocodeResultSchema) },
  },
  ({ context, query }) => searchAddresses(context.database, query.q, query.country ?? null),
);

export const geocodeRoutes = [geocodeRoute];

import type { Route } from '../../http/defineRoute.js';

export const geocodeRoutes: Route[] = [];

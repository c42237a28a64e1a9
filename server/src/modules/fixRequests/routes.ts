import type { Route } from '../../http/defineRoute.js';

export const fixRequestRoutes: Route[] = [];

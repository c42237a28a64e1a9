import type { Route } from '../../http/defineRoute.js';

export const chatRoutes: Route[] = [];

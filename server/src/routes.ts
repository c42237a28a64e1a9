import type { Route } from './http/defineRoute.js';
import { accountRoutes } from './modules/account/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { chatRoutes } from './modules/chat/routes.js';
import { companyRoutes } from './modules/companies/routes.js';
import { fileRoutes } from './modules/files/routes.js';
import { fixRequestRoutes } from './modules/fixRequests/routes.js';
import { geocodeRoutes } from './modules/geocode/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { ocrRoutes } from './modules/ocr/routes.js';
import { schemeRoutes } from './modules/schemes/routes.js';
import { syncRoutes } from './modules/sync/routes.js';

export const ROUTES: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...companyRoutes,
  ...fileRoutes,
  ...fixRequestRoutes,
  ...geocodeRoutes,
  ...healthRoutes,
  ...ocrRoutes,
  ...schemeRoutes,
  ...syncRoutes,
];

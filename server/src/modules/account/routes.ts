import { defineRoute } from '../../http/defineRoute.js';
import { residentAuthentication } from '../auth/sessions.js';
import { deleteAccount } from './service.js';

const deleteAccountRoute = defineRoute(
  {
    method: 'delete',
    path: '/account',
    summary: 'Remove every record, file and session of the account',
    authentication: residentAuthentication,
    response: { status: 204, description: 'Deleted. The tokens of the account answer 410 from now on.' },
  },
  ({ context, principal }) => deleteAccount(context, principal),
);

export const accountRoutes = [deleteAccountRoute];

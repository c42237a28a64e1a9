import { z } from 'zod';

import { defineRoute } from '../../http/defineRoute.js';
import { residentAuthentication } from '../auth/sessions.js';
import { findUserByEmail } from '../auth/users.js';
import { companyAuthentication } from './authentication.js';
import { runIfSenderAllowed, runWithUniformDuration, storeMessage } from './delivery.js';
import { listCompanies } from './repository.js';
import { companyMessageSchema, companySchema } from './schemas.js';

const listRoute = defineRoute(
  {
    method: 'get',
    path: '/companies',
    summary: 'List every company, by name',
    authentication: residentAuthentication,
    response: { status: 200, description: 'The companies', schema: z.array(companySchema) },
  },
  ({ context }) => listCompanies(context.database),
);

const sendMessageRoute = defineRoute(
  {
    method: 'post',
    path: '/company/messages',
    summary: 'Send a message to a resident who allows the company',
    authentication: companyAuthentication,
    body: companyMessageSchema,
    response: { status: 202, description: 'The same whether the message is delivered, dropped or has no recipient' },
  },
  ({ context: { database }, principal: company, body: { recipientEmail, subject, body } }) =>
    runWithUniformDuration(async () => {
      const recipient = await findUserByEmail(database, recipientEmail);
      if (!recipient) return;
      const message = {
        homeId: recipient.homeId,
        companyId: company.id,
        subject,
        body,
        fixRequestId: null,
        scheduledAt: null,
      };
      await runIfSenderAllowed(database, message, (transaction) => storeMessage(transaction, message));
    }),
);

export const companyRoutes = [listRoute, sendMessageRoute];

import { defineRoute } from '../../http/defineRoute.js';
import { codeRequestSchema, sessionSchema, verifyRequestSchema } from './schemas.js';
import { sendSignInCode, signIn } from './service.js';
import { deleteSession, residentAuthentication } from './sessions.js';

const requestCodeRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/code',
    summary: 'E-mail a six-digit sign-in code',
    authentication: null,
    body: codeRequestSchema,
    response: { status: 204, description: 'Sent, whether or not the account exists' },
    errors: { 429: 'too_many_codes, sign_in_locked', 503: 'mail_unavailable' },
  },
  ({ context, body, request }) => sendSignInCode(context, body.email, request.ip ?? ''),
);

const verifyCodeRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a code for a session, creating the account on first use',
    authentication: null,
    body: verifyRequestSchema,
    response: { status: 200, description: 'Signed in', schema: sessionSchema },
    errors: { 401: 'invalid_code', 429: 'sign_in_locked' },
  },
  ({ context, body }) => signIn(context.database, body.email, body.code),
);

const signOutRoute = defineRoute(
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End this session',
    authentication: residentAuthentication,
    response: { status: 204, description: 'Signed out' },
  },
  ({ context, principal }) => deleteSession(context.database, principal.tokenHash),
);

export const authRoutes = [requestCodeRoute, verifyCodeRoute, signOutRoute];

import type { Request } from 'express';

import type { AppContext } from '../context.js';
import { HttpError } from './errors.js';

/** A bearer scheme. `findPrincipal` resolves to undefined for an unknown token, which is answered 401. */
export interface Authentication<Principal> {
  schemeName: string;
  description: string;
  /** OpenAPI descriptions of the statuses, other than 401, with which `findPrincipal` rejects. */
  errors?: Record<number, string>;
  findPrincipal(context: AppContext, token: string): Promise<Principal | undefined>;
}

export async function authenticateRequest<Principal>(
  authentication: Authentication<Principal>,
  context: AppContext,
  request: Request,
): Promise<Principal> {
  const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const principal = token === undefined ? undefined : await authentication.findPrincipal(context, token);
  if (principal === undefined)
    throw new HttpError(401, 'unauthorized', 'The bearer token is missing, unknown or expired');
  return principal;
}

import { randomBytes } from 'node:crypto';

import { and, eq, gt, lt } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { hashText } from '../../hash.js';
import type { Authentication } from '../../http/authentication.js';
import { createAccountDeletedError } from '../account/errors.js';
import { homes } from '../sync/tables.js';
import type { User } from './schemas.js';
import { sessions, users } from './tables.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface Resident extends User {
  tokenHash: string;
}

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashText(token), userId, expiresAt: getSessionExpiry() });
  return token;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, new Date()));
}

export const residentAuthentication: Authentication<Resident> = {
  schemeName: 'residentToken',
  description: 'The token from POST /auth/verify. It expires 180 days after its last use.',
  errors: { 410: 'account_deleted' },
  async findPrincipal({ database }, token) {
    const tokenHash = hashText(token);
    const [session] = await database
      .select({ expiresAt: sessions.expiresAt, id: users.id, email: users.email, homeId: homes.id })
      .from(sessions)
      .leftJoin(users, eq(users.id, sessions.userId))
      .leftJoin(homes, eq(homes.ownerId, users.id))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date())));
    if (!session) return undefined;

    const { id, email, homeId } = session;
    if (id === null || email === null || homeId === null) throw createAccountDeletedError();
    const expiresAt = getSessionExpiry();
    // At most one write per session and day.
    if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return { id, email, homeId, tokenHash };
  },
};

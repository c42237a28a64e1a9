import { randomUUID } from 'node:crypto';

import { eq, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { homes } from '../sync/tables.js';
import type { User } from './schemas.js';
import { users } from './tables.js';

async function findUser(database: Queryable, condition: SQL): Promise<User | undefined> {
  const [user] = await database
    .select({ id: users.id, email: users.email, homeId: homes.id })
    .from(users)
    .innerJoin(homes, eq(homes.ownerId, users.id))
    .where(condition);
  return user;
}

export function findUserByEmail(database: Queryable, email: string): Promise<User | undefined> {
  return findUser(database, eq(users.email, email));
}

export function findUserById(database: Queryable, id: string): Promise<User | undefined> {
  return findUser(database, eq(users.id, id));
}

/** Also reserves the home's id, so that two devices that both create the home write the same record. */
export async function createUser(transaction: Queryable, email: string): Promise<User> {
  const user = { id: randomUUID(), email, homeId: randomUUID() };
  await transaction.insert(users).values({ id: user.id, email });
  await transaction.insert(homes).values({ id: user.homeId, ownerId: user.id });
  return user;
}

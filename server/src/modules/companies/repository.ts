import { randomBytes, randomUUID } from 'node:crypto';

import { asc, eq, isNotNull } from 'drizzle-orm';

import type { Queryable } from '../../db/database.js';
import { hashText } from '../../hash.js';
import type { Company } from './schemas.js';
import { companies } from './tables.js';

const COMPANY_COLUMNS = {
  id: companies.id,
  name: companies.name,
  category: companies.category,
  isActive: isNotNull(companies.apiKeyHash).mapWith(Boolean),
};

/** The only time that the key is known: the database holds its hash. */
export interface IssuedKey {
  id: string;
  apiKey: string;
}

function generateApiKey(): string {
  return `lintel_${randomBytes(32).toString('base64url')}`;
}

export function listCompanies(database: Queryable): Promise<Company[]> {
  return database.select(COMPANY_COLUMNS).from(companies).orderBy(asc(companies.name), asc(companies.id));
}

export async function findCompany(database: Queryable, id: string): Promise<Company | undefined> {
  const [company] = await database.select(COMPANY_COLUMNS).from(companies).where(eq(companies.id, id));
  return company;
}

export async function findCompanyByApiKey(database: Queryable, apiKey: string): Promise<Company | undefined> {
  const [company] = await database
    .select(COMPANY_COLUMNS)
    .from(companies)
    .where(eq(companies.apiKeyHash, hashText(apiKey)));
  return company;
}

export async function createCompany(
  database: Queryable,
  fields: Pick<Company, 'name' | 'category'>,
): Promise<IssuedKey> {
  const issuedKey = { id: randomUUID(), apiKey: generateApiKey() };
  await database.insert(companies).values({ ...fields, id: issuedKey.id, apiKeyHash: hashText(issuedKey.apiKey) });
  return issuedKey;
}

async function setApiKeyHash(database: Queryable, id: string, apiKeyHash: string | null): Promise<void> {
  const rows = await database
    .update(companies)
    .set({ apiKeyHash })
    .where(eq(companies.id, id))
    .returning({ id: companies.id });
  if (rows.length === 0) throw new Error(`No company has the id ${id}`);
}

/** Replaces the key at once, and reactivates a revoked company. */
export async function rotateApiKey(database: Queryable, id: string): Promise<IssuedKey> {
  const apiKey = generateApiKey();
  await setApiKeyHash(database, id, hashText(apiKey));
  return { id, apiKey };
}

export function revokeApiKey(database: Queryable, id: string): Promise<void> {
  return setApiKeyHash(database, id, null);
}

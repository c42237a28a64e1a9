import type { Database } from '../src/db/database.js';
import { hashText } from '../src/hash.js';
import type { Company } from '../src/modules/companies/schemas.js';
import { companies } from '../src/modules/companies/tables.js';

type SampleCompany = Omit<Company, 'isActive'> & { apiKey: string };

function defineCompany(number: number, name: string, category: Company['category'], apiKey: string): SampleCompany {
  return { id: `d0000000-0000-4000-8000-00000000000${number}`, name, category, apiKey };
}

/** Fictional companies with public keys. Only the development server has them. */
export const SAMPLE_COMPANIES = {
  plumber: defineCompany(1, 'Riverside Plumbing', 'trades', 'sample-plumber-key'),
  electrician: defineCompany(2, 'Brightwire Electrical', 'trades', 'sample-electrician-key'),
  cleaner: defineCompany(3, 'Fresh Linen Cleaning', 'cleaning', 'sample-cleaner-key'),
  mover: defineCompany(4, 'Two Oaks Removals', 'movers', 'sample-mover-key'),
  housing: defineCompany(5, 'Elm Housing', 'housing', 'sample-housing-key'),
  water: defineCompany(6, 'Northfield Water', 'utility', 'sample-water-key'),
};

export async function seedSampleCompanies(database: Database): Promise<void> {
  const rows = Object.values(SAMPLE_COMPANIES).map(({ apiKey, ...company }) => ({
    ...company,
    apiKeyHash: hashText(apiKey),
  }));
  await database.insert(companies).values(rows).onConflictDoNothing();
}

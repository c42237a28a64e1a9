import type { Database } from '../src/db/database.js';
import { seedSampleCompanies } from './sampleCompanies.js';

/** Runs at every start, so each step is idempotent. */
export async function seedDatabase(database: Database): Promise<void> {
  await seedSampleCompanies(database);
}

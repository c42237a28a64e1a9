import type { Database } from '../src/db/database.js';

/** Runs at every start, so each step is idempotent. */
export async function seedDatabase(_database: Database): Promise<void> {}

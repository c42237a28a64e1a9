import { parseArgs } from 'node:util';

import type { Database } from '../db/database.js';
import { parseInput } from '../http/errors.js';
import { createCompany, listCompanies, revokeApiKey, rotateApiKey } from '../modules/companies/repository.js';
import { companySchema } from '../modules/companies/schemas.js';
import { runDatabaseCommand } from './runCommand.js';

const USAGE = `Usage: npm run company -- <command>
  create --name NAME --category ${companySchema.shape.category.options.join('|')}
  list
  rotate-key --id ID
  revoke-key --id ID`;

async function runSubcommand(database: Database): Promise<object> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' }, category: { type: 'string' }, id: { type: 'string' } },
  });
  const getId = (): string => parseInput(companySchema.pick({ id: true }), values).id;

  switch (positionals.join(' ')) {
    case 'create':
      return createCompany(database, parseInput(companySchema.pick({ name: true, category: true }), values));
    case 'list':
      return listCompanies(database);
    case 'rotate-key':
      return rotateApiKey(database, getId());
    case 'revoke-key':
      await revokeApiKey(database, getId());
      return { id: getId(), isActive: false };
    default:
      throw new Error(USAGE);
  }
}

await runDatabaseCommand(async (database) => console.log(JSON.stringify(await runSubcommand(database))));

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, describe, expect, it } from 'vitest';

import { COMPANY_RATE_LIMIT } from '../src/modules/companies/authentication.js';
import { MIN_DELIVERY_DURATION_MS } from '../src/modules/companies/delivery.js';
import { companies } from '../src/modules/companies/tables.js';
import { consumeRateLimit } from '../src/modules/rateLimits/rateLimit.js';
import { withHomeLock } from '../src/modules/sync/homeLock.js';
import { createTestCompany, pullRecords } from './support/companies.js';
import { buildChange, TIMESTAMP } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const FUTURE = '2099-01-01T00:00:00.000Z';

async function createAllowedSender() {
  const [resident, company] = await Promise.all([server.signIn(), createTestCompany(server)]);
  await company.setPermission(resident, true);
  return { resident, company };
}

describe('POST /company/messages', () => {
  it('9. drops the message of a blocked company, and delivers a new one after allowing it', async () => {
    const [resident, company] = await Promise.all([server.signIn(), createTestCompany(server)]);
    await company.sendMessage(resident.email, { subject: 'While blocked' }).expect(202);
    await company.setPermission(resident, true);
    await company.sendMessage(resident.email, { subject: 'While allowed' }).expect(202);

    expect(await pullRecords(resident, 'inboxMessage')).toMatchObject([{ subject: 'While allowed', read: false }]);
  });

  it('adds a timeline event that refers to the message', async () => {
    const { resident, company } = await createAllowedSender();
    await company.sendMessage(resident.email);
    const [message] = await pullRecords(resident, 'inboxMessage');
    expect(await pullRecords(resident, 'event')).toMatchObject([{ type: 'message', refId: message.id }]);
  });

  it.each([
    { name: 'blocked', allowed: false, fields: {} },
    { name: 'deleted', allowed: true, fields: { deletedAt: TIMESTAMP } },
  ])('drops a message once the permission is $name', async ({ allowed, fields }) => {
    const { resident, company } = await createAllowedSender();
    await company.setPermission(resident, allowed, fields);
    await company.sendMessage(resident.email).expect(202);
    expect(await pullRecords(resident, 'inboxMessage')).toEqual([]);
  });

  it("does not let one company use another's permission", async () => {
    const { resident } = await createAllowedSender();
    await (await createTestCompany(server)).sendMessage(resident.email).expect(202);
    expect(await pullRecords(resident, 'inboxMessage')).toEqual([]);
  });

  it('finds the recipient whatever the letter case and surrounding spaces', async () => {
    const { resident, company } = await createAllowedSender();
    await company.sendMessage(` ${resident.email.toUpperCase()} `).expect(202);
    expect(await pullRecords(resident, 'inboxMessage')).toHaveLength(1);
  });

  it.each([
    { name: 'a valid message', fields: {} },
    { name: 'a NUL character', fields: { body: 'a\0b' } },
    { name: 'an unpaired surrogate', fields: { subject: '\ud83d' } },
    { name: 'a subject of spaces', fields: { subject: '  ' } },
    { name: 'a body over the limit', fields: { body: 'a'.repeat(10_001) } },
  ])('answers $name identically for an allowed, a blocked and an unknown recipient', async ({ fields }) => {
    const { resident, company } = await createAllowedSender();
    const recipients = [resident.email, (await server.signIn()).email, 'nobody@example.com'];
    const responses = await Promise.all(recipients.map((email) => company.sendMessage(email, fields)));
    const answers = responses.map(({ status, text, headers: { date, ...headers } }) => ({ status, text, headers }));
    expect(answers).toEqual([answers[0], answers[0], answers[0]]);
  });

  it('does not answer sooner for an unknown recipient', async () => {
    const company = await createTestCompany(server);
    const startMs = performance.now();
    await company.sendMessage('nobody@example.com').expect(202);
    expect(performance.now() - startMs).toBeGreaterThan(MIN_DELIVERY_DURATION_MS * 0.9);
  });

  it("does not make a blocked company wait for the home's lock", async () => {
    const [resident, company] = await Promise.all([server.signIn(), createTestCompany(server)]);
    const response = await withHomeLock(server.database, resident.homeId, () => company.sendMessage(resident.email));
    expect(response.status).toBe(202);
  });

  it('answers 429 past the rate limit', async () => {
    const company = await createTestCompany(server);
    for (let count = 0; count < COMPANY_RATE_LIMIT.maxCount; count += 1) {
      await consumeRateLimit(server.database, COMPANY_RATE_LIMIT, company.id);
    }
    await company.sendMessage('nobody@example.com').expect(429);
  });
});

describe('pushing a message', () => {
  async function receiveMessage() {
    const { resident, company } = await createAllowedSender();
    await company.sendMessage(resident.email);
    const [message] = await pullRecords(resident, 'inboxMessage');
    const pushEdit = (fields: object) =>
      resident.push({ type: 'inboxMessage', record: { ...message, ...fields, updatedAt: FUTURE } });
    return { message, pushEdit };
  }

  it('cannot forge a message', async () => {
    const { resident, company } = await createAllowedSender();
    const fields = { companyId: company.id, subject: 'Forged', body: '', receivedAt: TIMESTAMP, read: false };
    const results = await resident.push(buildChange('inboxMessage', resident.homeId, fields));
    expect(results).toMatchObject([{ status: 'rejected', code: 'server_owned' }]);
  });

  it.each([{ body: 'Forged' }, { scheduledAt: FUTURE }, { deletedAt: FUTURE }])('cannot apply %o', async (fields) => {
    const { message, pushEdit } = await receiveMessage();
    expect(await pushEdit(fields)).toMatchObject([{ status: 'rejected', record: message }]);
  });

  it('can mark it read', async () => {
    const { pushEdit } = await receiveMessage();
    expect(await pushEdit({ read: true })).toMatchObject([{ status: 'applied' }]);
  });
});

describe('credentials', () => {
  it("refuses a company's key on a resident's route", async () => {
    await (await createTestCompany(server)).api.get('/sync/pull').expect(401);
  });

  it("refuses a resident's token on a company's route", async () => {
    await (await server.signIn()).api.get('/company/fix-requests').expect(401);
  });

  it('stores no API key', async () => {
    const { apiKey } = await createTestCompany(server);
    expect(JSON.stringify(await server.database.select().from(companies))).not.toContain(apiKey);
  });

  it('lists companies to residents without their key hashes', async () => {
    const { resident, company } = await createAllowedSender();
    const { body } = await resident.api.get('/companies').expect(200);
    expect(body).toContainEqual({ id: company.id, name: 'Riverside Plumbing', category: 'trades', isActive: true });
  });
});

describe('the company command', () => {
  async function runCompanyCommand(...commandArguments: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli/company.ts', ...commandArguments],
      { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
    );
    return JSON.parse(stdout);
  }

  const getStatusForKey = async (apiKey: string) =>
    (await server.createClient(apiKey).get('/company/fix-requests')).status;

  it('creates a company whose key works', async () => {
    const { apiKey } = await runCompanyCommand('create', '--name', 'Elm Housing', '--category', 'housing');
    expect(await getStatusForKey(apiKey)).toBe(200);
  });

  it('replaces the key on rotation', async () => {
    const company = await createTestCompany(server);
    const { apiKey } = await runCompanyCommand('rotate-key', '--id', company.id);
    expect([await getStatusForKey(company.apiKey), await getStatusForKey(apiKey)]).toEqual([401, 200]);
  });

  it('keeps a revoked company listed, without a working key', async () => {
    const company = await createTestCompany(server);
    await runCompanyCommand('revoke-key', '--id', company.id);
    expect(await getStatusForKey(company.apiKey)).toBe(401);
    expect(await runCompanyCommand('list')).toContainEqual(
      expect.objectContaining({ id: company.id, isActive: false }),
    );
  });

  it('names an invalid option', async () => {
    await expect(runCompanyCommand('create', '--name', 'Elm', '--category', 'bank')).rejects.toMatchObject({
      stderr: expect.stringContaining('category'),
    });
  });
});

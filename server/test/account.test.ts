import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { reconcileAfterRestore } from '../src/afterRestore.js';
import { hashText } from '../src/hash.js';
import { runMaintenance } from '../src/maintenance.js';
import { deleteAccount } from '../src/modules/account/service.js';
import { sendTestRequest } from './support/companies.js';
import { buildEvent, buildHome, createPng } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const png = await createPng();

/** A new table fails the first test until the account below fills it or it is listed here. */
const TABLES_WITHOUT_RESIDENT_DATA = ['companies', 'file_removals', 'house_numbers', 'streets', 'towns'];

/** An account with a row in every table that can hold a resident's data. */
async function createFilledAccount() {
  const account = await sendTestRequest(server, png);
  const { resident, company, receivedId } = account;
  await resident.push(buildHome(resident.homeId));
  await company.reply(receivedId);
  await server.api.post('/auth/code').send({ email: resident.email }).expect(204);
  return account;
}

async function listTables() {
  const { rows } = await server.database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ tablename }) => String(tablename));
}

/** The tables in which any column holds the user's id, home id or address, in clear or hashed. */
async function listTablesWithUser({ id, homeId, email }: { id: string; homeId: string; email: string }) {
  const patterns = [id, homeId, email].flatMap((value) => [`%${value}%`, `%${hashText(value)}%`]);
  const tables = [];
  for (const table of await listTables()) {
    const query = sql`select from ${sql.identifier(table)} as entry where entry::text like any(${sql.param(patterns)})`;
    if ((await server.database.execute(query)).rowCount) tables.push(table);
  }
  return tables;
}

async function listStoredKeys(homeId: string) {
  return (await server.storage.listKeys()).filter((key) => key.includes(homeId));
}

describe('DELETE /account', () => {
  it('leaves no row in any table', async () => {
    const { resident } = await createFilledAccount();
    const residentTables = (await listTables()).filter((table) => !TABLES_WITHOUT_RESIDENT_DATA.includes(table));
    expect(await listTablesWithUser(resident)).toEqual(residentTables);
    await resident.api.delete('/account').expect(204);
    expect(await listTablesWithUser(resident)).toEqual([]);
  });

  it('leaves no file', async () => {
    const { resident } = await createFilledAccount();
    expect(await listStoredKeys(resident.homeId)).toHaveLength(1);
    await resident.api.delete('/account').expect(204);
    expect(await listStoredKeys(resident.homeId)).toEqual([]);
  });

  it('leaves nothing of writes that were in progress', async () => {
    const resident = await server.signIn();
    const responses = await Promise.all([
      ...Array.from({ length: 5 }, () => resident.api.post('/files').attach('file', png, 'photo.png')),
      ...Array.from({ length: 5 }, () =>
        resident.api.post('/sync/push').send({ changes: [buildEvent(resident.homeId)] }),
      ),
      resident.api.delete('/account').expect(204),
    ]);
    expect(responses.filter(({ ok, status }) => !ok && status !== 410)).toEqual([]);
    expect([await listTablesWithUser(resident), await listStoredKeys(resident.homeId)]).toEqual([[], []]);
  });

  it('removes the files later if the file store is down', async () => {
    const { resident } = await createFilledAccount();
    const fileStore = { ...server.context.fileStore, removeFiles: vi.fn().mockRejectedValue(new Error('Unreachable')) };
    await deleteAccount({ ...server.context, fileStore }, resident);
    expect(await listStoredKeys(resident.homeId)).toHaveLength(1);
    await runMaintenance(server.context);
    expect([await listTablesWithUser(resident), await listStoredKeys(resident.homeId)]).toEqual([[], []]);
  });

  it('removes what a company could read', async () => {
    const { resident, company, photoPath } = await createFilledAccount();
    await resident.api.delete('/account').expect(204);
    expect(await company.listRequests()).toEqual([]);
    expect((await company.api.get(photoPath)).status).toBe(404);
  });

  it("keeps another account's rows and files", async () => {
    const [deleted, kept] = [await createFilledAccount(), await createFilledAccount()];
    const tablesBefore = await listTablesWithUser(kept.resident);
    await deleted.resident.api.delete('/account').expect(204);
    expect(await listTablesWithUser(kept.resident)).toEqual(tablesBefore);
    expect(await listStoredKeys(kept.resident.homeId)).toHaveLength(1);
  });

  it('answers 410 to another device, also after the address has signed up again', async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.email);
    await phone.api.delete('/account').expect(204);
    await server.signIn(phone.email);
    const { body } = await tablet.api
      .post('/sync/push')
      .send({ changes: [buildHome(tablet.homeId)] })
      .expect(410);
    expect(body.code).toBe('account_deleted');
  });

  it('is repeated by after-restore for the ids that the operator passes', async () => {
    const { resident } = await createFilledAccount();
    await reconcileAfterRestore(server.context, [resident.id]);
    expect([await listTablesWithUser(resident), await listStoredKeys(resident.homeId)]).toEqual([[], []]);
  });

  it('gives the same address a new, empty home', async () => {
    const { resident } = await createFilledAccount();
    await resident.api.delete('/account').expect(204);
    const successor = await server.signIn(resident.email);
    expect(successor.homeId).not.toBe(resident.homeId);
    expect((await successor.pull()).changes).toEqual([]);
  });
});

import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { runTransaction } from '../src/db/database.js';
import { runMaintenance } from '../src/maintenance.js';
import { sessions, signInCodes } from '../src/modules/auth/tables.js';
import { rateLimits } from '../src/modules/rateLimits/tables.js';
import { ROUTES } from '../src/routes.js';
import { buildRoom } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

describe('errors', () => {
  it('leaves only sign-in and the health check open to anonymous clients', async () => {
    const openPaths = [];
    for (const { method, path } of ROUTES.map(({ contract }) => contract)) {
      if ((await server.api[method](path.replaceAll(/[{}]/g, ''))).status !== 401) openPaths.push(path);
    }
    expect(openPaths).toEqual(['/auth/code', '/auth/verify', '/health']);
  });

  it.each([
    ['an unknown path', 404, () => server.api.get('/unknown')],
    ['a malformed path', 400, () => server.api.get('/files/%E0%A4%A')],
    ['malformed JSON', 400, () => server.api.post('/auth/code').type('json').send('{"email":')],
    ['a form body', 400, () => server.api.post('/auth/code').type('form').send('email=a@example.com')],
    ['a corrupt gzip body', 400, () => server.api.post('/auth/code').set('Content-Encoding', 'gzip').send({})],
  ])('answers %s with %i, a code and a message', async (_name, status, sendRequest) => {
    expect((await sendRequest().expect(status)).body).toEqual({
      code: expect.any(String),
      message: expect.any(String),
    });
  });
});

describe('logs', () => {
  it('hold the path but no token, code, e-mail address or searched address', async () => {
    const resident = await server.signIn();
    await resident.api.get('/geocode').query({ q: 'Hiddenstreet' });
    await vi.waitFor(() => expect(server.logLines.join()).toContain('"path":"/geocode"'), { timeout: 60_000 });
    const code = `"${server.smtp.getLatestCode(resident.email)}"`;
    const secrets = [resident.token, resident.email, code, 'Hiddenstreet'];
    expect(secrets.filter((secret) => server.logLines.join().includes(secret))).toEqual([]);
  });

  it("hold the cause of a failed query but not the resident's record", async () => {
    const resident = await server.signIn();
    await server.database.execute(sql`alter table records add constraint failing check (false) not valid`);
    const response = await resident.api
      .post('/sync/push')
      .send({ changes: [buildRoom(resident.homeId, { name: 'Hiddenroom' })] });
    await server.database.execute(sql`alter table records drop constraint failing`);
    expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(server.logLines.join()).toContain('violates check constraint');
    expect(server.logLines.join()).not.toContain('Hiddenroom');
  });
});

describe('the database', () => {
  it('stays usable after losing more connections in transactions than the pool holds', async () => {
    for (let index = 0; index < 15; index++) {
      const terminate = sql`select pg_terminate_backend(pg_backend_pid())`;
      await expect(runTransaction(server.database, (transaction) => transaction.execute(terminate))).rejects.toThrow();
    }
    expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('is cleared of expired sessions, codes and counters by the maintenance', async () => {
    await server.signIn();
    await server.api.post('/auth/code').send({ email: 'pending@example.com' });
    await server.database.update(sessions).set({ expiresAt: new Date(0) });
    await server.database.update(signInCodes).set({ codeExpiresAt: new Date(0), failuresExpireAt: new Date(0) });
    await server.database.update(rateLimits).set({ expire: 0 });
    await runMaintenance(server.context);
    expect(
      await Promise.all([sessions, signInCodes, rateLimits].map((table) => server.database.$count(table))),
    ).toEqual([0, 0, 0]);
  });
});

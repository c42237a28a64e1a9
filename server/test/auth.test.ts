import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { sessions, signInCodes } from '../src/modules/auth/tables.js';
import { rateLimits } from '../src/modules/rateLimits/tables.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const PAST = new Date(0);
let email: string;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  await server.database.delete(rateLimits);
});

async function requestCode() {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return server.smtp.getLatestCode(email);
}

function verifyCode(code: string) {
  return server.api.post('/auth/verify').send({ email, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function guessWrongly(code: string, guessCount: number) {
  for (let index = 0; index < guessCount; index++) await verifyCode(getWrongCode(code)).expect(401);
}

describe('sign-in codes', () => {
  it('signs in with the e-mailed code', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);
    expect(body).toEqual({
      token: expect.any(String),
      user: { id: expect.any(String), email, homeId: expect.any(String) },
    });
  });

  it('finds the same account whatever the letter case and surrounding spaces', async () => {
    const first = await server.signIn(email);
    await server.api
      .post('/auth/code')
      .send({ email: ` ${email.toUpperCase()} ` })
      .expect(204);
    const { body } = await verifyCode(server.smtp.getLatestCode(email));
    expect(body.user).toEqual({ id: first.id, email, homeId: first.homeId });
  });

  it.each([
    'resident',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(255)}@example.com`,
  ])('refuses the address %j', async (address) => {
    const { body } = await server.api.post('/auth/code').send({ email: address }).expect(400);
    expect(body.message).toMatch(/^email: /);
  });

  it('accepts a code once, even when it is sent concurrently', async () => {
    const code = await requestCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('gives a code ten minutes', async () => {
    const startMs = Date.now();
    await requestCode();
    const [state] = await server.database.select().from(signInCodes).where(eq(signInCodes.email, email));
    const issuedAtMs = state!.codeExpiresAt.getTime() - 600_000;
    expect(issuedAtMs >= startMs && issuedAtMs <= Date.now()).toBe(true);
  });

  it('refuses an expired code', async () => {
    const code = await requestCode();
    await server.database.update(signInCodes).set({ codeExpiresAt: PAST });
    expect((await verifyCode(code).expect(401)).body.code).toBe('invalid_code');
  });

  it('answers 503 when the mail server is down', async () => {
    const broken = await startTestServer({ mailer: { sendMail: () => Promise.reject(new Error(`550 ${email}`)) } });
    const response = await broken.api.post('/auth/code').send({ email });
    await broken.close();
    expect([response.status, response.body.code]).toEqual([503, 'mail_unavailable']);
    expect(broken.logLines.join()).not.toContain(email);
  });
});

describe('the sign-in lock', () => {
  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await guessWrongly(code, 5);
    const response = await verifyCode(code).expect(429);
    expect(response.body.code).toBe('sign_in_locked');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(400);
  });

  it('accepts the right code after four wrong ones', async () => {
    const code = await requestCode();
    await guessWrongly(code, 4);
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('evaluates only five of 40 concurrent guesses', async () => {
    const code = await requestCode();
    const responses = await Promise.all(Array.from({ length: 40 }, () => verifyCode(getWrongCode(code))));
    expect(responses.filter(({ status }) => status === 401)).toHaveLength(5);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(35);
  });

  it('keeps the failure count when a new code is requested', async () => {
    await guessWrongly(await requestCode(), 4);
    const code = await requestCode();
    await guessWrongly(code, 1);
    expect((await verifyCode(code)).status).toBe(429);
  });

  it('ends when its ten minutes have passed', async () => {
    await guessWrongly(await requestCode(), 5);
    await server.database.update(signInCodes).set({ failuresExpireAt: PAST });
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });
});

describe('code limits', () => {
  it('refuses the sixth code for an address in ten minutes', async () => {
    for (let index = 0; index < 5; index++) await requestCode();
    const { body } = await server.api.post('/auth/code').send({ email }).expect(429);
    expect(body).toEqual({ code: 'too_many_codes', message: expect.stringContaining('5 per 10 minutes') });
  });

  it('refuses the 101st code for an IP address in an hour, whatever X-Forwarded-For claims', async () => {
    const responses = await Promise.all(
      Array.from({ length: 101 }, (_, index) =>
        server.api
          .post('/auth/code')
          .set('X-Forwarded-For', `192.0.2.${index}`)
          .send({ email: `${index}.${email}` }),
      ),
    );
    expect(responses.filter(({ status }) => status !== 204).map(({ body }) => body.code)).toEqual(['too_many_codes']);
  });
});

describe('sessions', () => {
  it('refuses an unknown token', async () => {
    expect((await server.createClient('unknown').get('/sync/pull').expect(401)).body.code).toBe('unauthorized');
  });

  it('ends only the session that signs out', async () => {
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    await phone.api.post('/auth/sign-out').expect(204);
    expect((await phone.api.get('/sync/pull')).status).toBe(401);
    expect((await tablet.api.get('/sync/pull')).status).toBe(200);
  });

  it('refuses an expired token', async () => {
    const resident = await server.signIn();
    await server.database.update(sessions).set({ expiresAt: PAST });
    expect((await resident.api.get('/sync/pull')).status).toBe(401);
  });

  it('extends a session that is in use', async () => {
    const resident = await server.signIn();
    const inOneHour = new Date(Date.now() + 3_600_000);
    await server.database.update(sessions).set({ expiresAt: inOneHour });
    await resident.pull();
    const [session] = await server.database.select().from(sessions).where(eq(sessions.userId, resident.id));
    expect(session!.expiresAt.getTime()).toBeGreaterThan(Date.now() + 179 * 86_400_000);
  });

  it('stores neither a code nor a token in clear', async () => {
    const { token } = await server.signIn(email);
    const code = await requestCode();
    const rows = [
      ...(await server.database.select().from(sessions)),
      ...(await server.database.select().from(signInCodes)),
    ];
    expect(rows.flatMap(Object.values)).not.toContain(token);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });
});

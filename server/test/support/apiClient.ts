import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

/** Requests with `token` as the bearer. */
export function createApiClient(url: string, token?: string) {
  const agent = supertest.agent(url);
  return token ? agent.auth(token, { type: 'bearer' }) : agent;
}

/** Signs in through the API and the e-mailed code. */
export async function signInResident(
  url: string,
  smtp: { getLatestCode(email: string): string },
  email = `${randomUUID()}@example.com`,
) {
  await createApiClient(url).post('/auth/code').send({ email }).expect(204);
  const { body } = await createApiClient(url)
    .post('/auth/verify')
    .send({ email, code: smtp.getLatestCode(email) })
    .expect(200);
  const api = createApiClient(url, body.token);

  return {
    id: body.user.id as string,
    homeId: body.user.homeId as string,
    token: body.token as string,
    email,
    api,
    /** Returns the results. */
    push: async (...changes: object[]) => (await api.post('/sync/push').send({ changes }).expect(200)).body.results,
    /** Returns one page. */
    pull: async (since?: string) => (await api.get('/sync/pull').query({ since }).expect(200)).body,
    /** Returns the fileUrl. */
    upload: async (content: Buffer): Promise<string> =>
      (await api.post('/files').attach('file', content, 'upload').expect(201)).body.fileUrl,
  };
}

export type TestResident = Awaited<ReturnType<typeof signInResident>>;

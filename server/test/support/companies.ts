import { randomUUID } from 'node:crypto';

import { createCompany } from '../../src/modules/companies/repository.js';
import type { Company } from '../../src/modules/companies/schemas.js';
import type { TestResident } from './apiClient.js';
import { buildChange, TIMESTAMP } from './factories.js';
import type { TestServer } from './testServer.js';

export async function createTestCompany(server: TestServer, category: Company['category'] = 'trades') {
  const { id, apiKey } = await createCompany(server.database, { name: 'Riverside Plumbing', category });
  const api = server.createClient(apiKey);
  const permissionId = randomUUID();
  let permissionVersion = 0;

  return {
    id,
    apiKey,
    api,
    listRequests: async () => (await api.get('/company/fix-requests').expect(200)).body,
    sendMessage: (recipientEmail: string, fields: object = {}) =>
      api.post('/company/messages').send({ recipientEmail, subject: 'Meter reading', body: 'Due soon.', ...fields }),
    reply: (requestId: string, fields: object = {}) =>
      api.post(`/company/fix-requests/${requestId}/replies`).send({ body: 'We can come.', ...fields }),
    /** Each call is a later version of one permission record. */
    setPermission(resident: TestResident, allowed: boolean, fields: object = {}) {
      const updatedAt = new Date(Date.parse(TIMESTAMP) + ++permissionVersion).toISOString();
      const permission = { id: permissionId, companyId: id, allowed, updatedAt, ...fields };
      return resident.push(buildChange('senderPermission', resident.homeId, permission));
    },
  };
}

export type TestCompany = Awaited<ReturnType<typeof createTestCompany>>;

export function buildDraft(homeId: string, companyId: string, fields: object = {}) {
  const problem = { category: 'plumbing', serviceType: 'trades', description: 'The tap drips.', photoUrls: [] };
  const draft = { ...problem, sharedRoomIds: [], status: 'draft', createdAt: TIMESTAMP };
  return buildChange('fixRequest', homeId, { ...draft, companyId, ...fields });
}

export function buildPayload(fields: object = {}) {
  return { description: 'The tap drips.', photoUrls: [], rooms: [], ...fields };
}

export async function pullRecords(resident: TestResident, type: string) {
  const { changes } = await resident.pull();
  return changes
    .filter((change: { type: string }) => change.type === type)
    .map(({ record }: { record: object }) => record);
}

/** A new resident sends a request with one photo to a new company. `receivedId` is the company's id for it. */
export async function sendTestRequest(server: TestServer, photo: Buffer, { isAllowed = true } = {}) {
  const [resident, company] = await Promise.all([server.signIn(), createTestCompany(server)]);
  await company.setPermission(resident, isAllowed);
  const photoUrls = [await resident.upload(photo)];
  const draft = buildDraft(resident.homeId, company.id, { photoUrls });
  await resident.push(draft);
  const postAction = (action: string, body: object = {}) =>
    resident.api.post(`/fix-requests/${draft.record.id}/${action}`).send(body);
  await postAction('send', buildPayload({ photoUrls })).expect(200);
  const [received] = await company.listRequests();

  return {
    resident,
    company,
    draft,
    postAction,
    receivedId: received.id as string,
    photoPath: received.photoUrls[0] as string,
    pullRequest: async () => (await pullRecords(resident, 'fixRequest'))[0],
  };
}

import { createEmptyDraft } from '@/domain/fix/draft';
import { buildFixPayload } from '@/domain/fix/payload';
import { getAllowedCompanyIds, getVisibleMessages } from '@/domain/inbox/visibility';
import { createApiClient } from '@/services/apiClient';
import { createFixRequestService, DraftNotSyncedError } from '@/services/fix/fixRequestService';
import { recordRequestHistory } from '@/services/fix/history';
import { createCompanyService } from '@/services/inbox/companyService';
import { buildFields } from '@/test/support/recordFactories';

import { interceptOnce, loseResponse } from './support/networkFaults';
import type { TestDevice } from './support/testDevice';
import { setUpTestEnvironment, syncInOrder } from './support/testEnvironment';
import { queryPostgres } from './support/testServer';

const { addDevice, addDevicePair, getServer } = setUpTestEnvironment();
const scheduledAt = '2030-05-17T08:30:00.000Z';

async function createCompany() {
  const output = await getServer().runCommand('company', ['create', '--name', 'Riverside', '--category', 'trades']);
  const { id, apiKey } = JSON.parse(output);
  const api = createApiClient({ baseUrl: getServer().baseUrl, token: apiKey });
  const listRequests = async () => (await api.get('/company/fix-requests')).data;
  return {
    id,
    listRequests,
    sendMessage: (device: TestDevice, subject: string) =>
      api.post('/company/messages', { recipientEmail: device.session.user.email, subject, body: 'Hello.' }),
    reply: async () => api.post(`/company/fix-requests/${(await listRequests())[0].id}/replies`, { body: 'Friday?' }),
  };
}

async function listVisibleSubjects({ repositories }: TestDevice) {
  const allowedCompanyIds = getAllowedCompanyIds(await repositories.senderPermission.list());
  return getVisibleMessages(await repositories.inboxMessage.list(), allowedCompanyIds).map(({ subject }) => subject);
}

/** An allowed company, and a draft for it that has not been synced. */
async function createDraft(device: TestDevice, fields = {}) {
  const company = await createCompany();
  await createCompanyService(device).setSenderAllowed(company.id, true);
  const draft = await device.repositories.fixRequest.create({
    ...createEmptyDraft(null, new Date()),
    category: 'plumbing',
    serviceType: 'trades',
    companyId: company.id,
    ...fields,
  });
  const payload = buildFixPayload(draft, {
    rooms: await device.repositories.room.list(),
    roomPhotos: [],
    address: '',
    email: '',
  });
  const service = createFixRequestService(device);
  return {
    company,
    service,
    id: draft.id,
    send: () => service.sendRequest(draft.id, company.id, payload!),
    getStatus: async () => (await device.repositories.fixRequest.get(draft.id))?.status,
  };
}

test('a block made offline takes effect on reconnecting and hides what arrived meanwhile', async () => {
  const [{ phone, tablet }, company] = await Promise.all([addDevicePair(), createCompany()]);
  const companies = createCompanyService(phone);
  await companies.setSenderAllowed(company.id, true);
  await phone.sync.syncNow();

  phone.setConnected(false);
  await companies.setSenderAllowed(company.id, false);
  await company.sendMessage(phone, 'While offline');
  phone.setConnected(true);
  await phone.sync.syncNow();
  await company.sendMessage(phone, 'After reconnecting');
  await syncInOrder(phone, tablet);
  expect([await listVisibleSubjects(phone), await listVisibleSubjects(tablet)]).toEqual([[], []]);

  await companies.setSenderAllowed(company.id, true);
  expect(await listVisibleSubjects(phone)).toEqual(['While offline']);
});

test('a block that is made and lifted offline ends the access to a request', async () => {
  const phone = await addDevice();
  const { company, send } = await createDraft(phone);
  await send();

  await createCompanyService(phone).setSenderAllowed(company.id, false);
  await createCompanyService(phone).setSenderAllowed(company.id, true);
  await phone.sync.syncNow();
  expect(await company.listRequests()).toEqual([]);
});

test('a block from before sending leaves the request readable', async () => {
  const phone = await addDevice();
  const { company, send } = await createDraft(phone);
  await createCompanyService(phone).setSenderAllowed(company.id, false);
  await send();
  await phone.sync.syncNow();
  expect(await company.listRequests()).toHaveLength(1);
});

test('sending again after a lost response makes one request', async () => {
  const phone = await addDevice();
  const { company, id, send, getStatus } = await createDraft(phone);
  phone.interceptRequests(interceptOnce(`/fix-requests/${id}/send`, loseResponse));
  await expect(send()).rejects.toMatchObject({ kind: 'offline' });

  await send();
  expect([await getStatus(), (await company.listRequests()).length]).toEqual(['sent', 1]);
});

test('sending offline keeps the draft', async () => {
  const phone = await addDevice();
  const { send, getStatus } = await createDraft(phone);
  phone.setConnected(false);
  await expect(send()).rejects.toMatchObject({ kind: 'offline' });
  expect(await getStatus()).toBe('draft');
});

test('a draft whose photo the server refuses is not sent', async () => {
  const phone = await addDevice();
  const file = {
    source: { bytes: new TextEncoder().encode('not an image') },
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  };
  const { send } = await createDraft(phone, { photoUrls: [await phone.files.storeFile(file)] });
  await expect(send()).rejects.toBeInstanceOf(DraftNotSyncedError);
});

test('a room that another device unticked after the preview is not sent', async () => {
  const { phone, tablet } = await addDevicePair();
  const room = await phone.repositories.room.create(buildFields('room'));
  const { company, id, send } = await createDraft(phone, { sharedRoomIds: [room.id] });
  await syncInOrder(phone, tablet);
  await tablet.repositories.fixRequest.update(id, { sharedRoomIds: [] });
  await tablet.sync.syncNow();

  await expect(send()).rejects.toMatchObject({ code: 'payload_mismatch' });
  expect(await company.listRequests()).toEqual([]);
});

test("a second device's offline edit of the draft gives way to the sent request", async () => {
  const { phone, tablet } = await addDevicePair();
  const { id, send } = await createDraft(phone);
  await syncInOrder(phone, tablet);
  await send();
  await tablet.repositories.fixRequest.update(id, { description: 'Edited later' });

  await tablet.sync.syncNow();
  expect(await tablet.repositories.fixRequest.get(id)).toMatchObject({ status: 'sent', description: '' });
});

test('scheduling adds one appointment, also when a second device derives it', async () => {
  const { phone, tablet } = await addDevicePair();
  const { company, service, id, send } = await createDraft(phone);
  await send();
  await company.reply();
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });

  await tablet.sync.syncNow();
  await recordRequestHistory(tablet.database, (await tablet.repositories.fixRequest.get(id))!);
  await syncInOrder(tablet, phone, tablet);
  expect(await tablet.repositories.reminder.list()).toMatchObject([{ type: 'appointment', dueAt: scheduledAt }]);
});

test('a request that a restored backup lacks can still be cancelled', async () => {
  const phone = await addDevice();
  const { service, id, send, getStatus } = await createDraft(phone);
  await send();
  await queryPostgres(getServer().databaseUrl, `delete from records where id = '${id}'`);

  await service.changeStatus(id, { status: 'cancelled' });
  await phone.sync.syncNow();
  expect([await getStatus(), await phone.database.listPendingRecordIds()]).toEqual(['cancelled', []]);
});

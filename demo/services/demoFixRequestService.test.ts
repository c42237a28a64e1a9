import { SAMPLE_COMPANIES } from '@/demo/sampleCompanies';
import { buildFixPayload } from '@/domain/fix/payload';
import { recordRequestHistory } from '@/services/fix/history';
import { writeCachedCompanies } from '@/services/inbox/companyCache';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { createDemoCompanyService } from './demoCompanyService';
import { createDemoFixRequestService } from './demoFixRequestService';

const companyId = SAMPLE_COMPANIES.plumber.id;
const scheduledAt = '2030-05-17T08:30:00.000Z';

async function sendRequest({ isAllowed = true } = {}) {
  const database = await createTestDatabase({ hasOutbox: false });
  const companies = createDemoCompanyService({ database });
  const service = createDemoFixRequestService({ database });
  await companies.setSenderAllowed(companyId, isAllowed);
  const draft = await database.repositories.fixRequest.create(buildFields('fixRequest', { companyId }));
  await service.sendRequest(
    draft.id,
    companyId,
    buildFixPayload(draft, { rooms: [], roomPhotos: [], address: '', email: '' })!,
  );
  const getRequest = async () => (await database.repositories.fixRequest.get(draft.id))!;
  return { database, repositories: database.repositories, companies, service, id: draft.id, getRequest };
}

it('gets a labelled reply from an allowed sample company', async () => {
  const { repositories, id, getRequest } = await sendRequest();
  expect((await getRequest()).status).toBe('answered');
  expect(await repositories.inboxMessage.list()).toMatchObject([
    { fixRequestId: id, body: expect.stringContaining('sample reply') },
  ]);
});

it('gets no reply from a blocked sample company', async () => {
  const { repositories, getRequest } = await sendRequest({ isAllowed: false });
  expect([(await getRequest()).status, await repositories.inboxMessage.count()]).toEqual(['sent', 0]);
});

it('refuses to close a request that is not scheduled', async () => {
  const { service, id } = await sendRequest();
  await expect(service.changeStatus(id, { status: 'closed' })).rejects.toThrow('cannot change from answered to closed');
});

it("ends the company's access when it is blocked", async () => {
  const { companies, getRequest } = await sendRequest();
  await companies.setSenderAllowed(companyId, false);
  expect((await getRequest()).accessEndedAt).not.toBeNull();
});

it('records each milestone in the timeline once', async () => {
  const { database, repositories, service, id, getRequest } = await sendRequest();
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });
  await service.changeStatus(id, { status: 'closed' });
  await recordRequestHistory(database, await getRequest());

  const titles = (await repositories.event.list({ where: { type: 'fix' } })).map((event) => event.title);
  expect(titles.sort()).toEqual(['Fixed: The tap drips.', 'Requested: The tap drips.', 'Scheduled: The tap drips.']);
});

it('does not bring back an appointment that the resident deleted', async () => {
  const { database, repositories, service, id, getRequest } = await sendRequest();
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });
  const [appointment] = await repositories.reminder.list();
  await repositories.reminder.remove(appointment!.id);

  await recordRequestHistory(database, await getRequest());
  expect(await repositories.reminder.count()).toBe(0);
});

it('removes the open appointment when the request is closed', async () => {
  const { repositories, service, id } = await sendRequest();
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });
  await service.changeStatus(id, { status: 'closed' });
  expect(await repositories.reminder.list()).toEqual([]);
});

it('keeps a completed appointment when the request is closed', async () => {
  const { repositories, service, id } = await sendRequest();
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });
  const [appointment] = await repositories.reminder.list();
  await repositories.reminder.update(appointment!.id, { status: 'done' });
  await service.changeStatus(id, { status: 'closed' });
  expect(await repositories.reminder.list()).toMatchObject([{ status: 'done' }]);
});

it("keeps the appointment's title within the server's limit of 200 characters", async () => {
  const { database, repositories, service, id } = await sendRequest();
  await writeCachedCompanies(database, [{ ...SAMPLE_COMPANIES.plumber, name: 'a'.repeat(200) }]);
  await service.changeStatus(id, { status: 'scheduled', scheduledAt });
  expect(await repositories.reminder.list()).toMatchObject([{ title: `${'a'.repeat(199)}…` }]);
});

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';

import { reconcileAfterRestore } from '../src/afterRestore.js';
import { fixRequestGrants } from '../src/modules/fixRequests/tables.js';
import { createTestCompany, pullRecords, sendTestRequest } from './support/companies.js';
import { createPng, TIMESTAMP } from './support/factories.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
afterAll(server.close);

const photo = await createPng();
const scheduledAt = '2030-05-17T08:30:00.000Z';

type SentRequest = Awaited<ReturnType<typeof sendTestRequest>>;

async function advanceToScheduled({ company, receivedId, postAction }: SentRequest) {
  await company.reply(receivedId).expect(202);
  await postAction('schedule', { scheduledAt }).expect(200);
}

describe('replies', () => {
  it('makes the request answered and reaches the inbox with the proposed date', async () => {
    const { resident, company, draft, receivedId, pullRequest } = await sendTestRequest(server, photo);
    await company.reply(receivedId, { scheduledAt: '2030-05-17T09:30:00+01:00' }).expect(202);

    expect((await pullRequest()).status).toBe('answered');
    expect(await pullRecords(resident, 'inboxMessage')).toMatchObject([
      { subject: 'Re: The tap drips.', fixRequestId: draft.record.id, scheduledAt },
    ]);
  });

  it('drops the reply of a company that is not allowed', async () => {
    const { resident, company, receivedId, pullRequest } = await sendTestRequest(server, photo, { isAllowed: false });
    await company.reply(receivedId).expect(202);

    expect((await pullRequest()).status).toBe('sent');
    expect(await pullRecords(resident, 'inboxMessage')).toEqual([]);
  });

  it('does not show the company that its reply was delivered', async () => {
    const { company, receivedId } = await sendTestRequest(server, photo);
    const requestsBefore = await company.listRequests();
    await company.reply(receivedId).expect(202);
    expect(await company.listRequests()).toEqual(requestsBefore);
  });

  it.each([true, false])('refuses an out-of-range date when isAllowed is %s', async (isAllowed) => {
    const { company, receivedId } = await sendTestRequest(server, photo, { isAllowed });
    await company.reply(receivedId, { scheduledAt: '9999-12-31T23:59:59-23:00' }).expect(400);
  });

  it('leaves a scheduled request scheduled', async () => {
    const request = await sendTestRequest(server, photo);
    await advanceToScheduled(request);
    await request.company.reply(request.receivedId, { scheduledAt: '2031-01-01T00:00:00Z' }).expect(202);
    expect(await request.pullRequest()).toMatchObject({ status: 'scheduled', scheduledAt });
  });
});

describe('status changes', () => {
  it.each(['schedule', 'close'])('refuses to %s a sent request', async (action) => {
    const { postAction } = await sendTestRequest(server, photo);
    await postAction(action, { scheduledAt }).expect(409);
  });

  it.each(['cancel', 'close'])('refuses to %s an answered request', async (action) => {
    const { company, receivedId, postAction } = await sendTestRequest(server, photo);
    await company.reply(receivedId);
    await postAction(action).expect(409);
  });

  it('shows the company the confirmed appointment', async () => {
    const request = await sendTestRequest(server, photo);
    await advanceToScheduled(request);
    expect(await request.company.listRequests()).toMatchObject([{ scheduledAt }]);
  });

  it('accepts a repeated action', async () => {
    const request = await sendTestRequest(server, photo);
    await advanceToScheduled(request);
    await request.postAction('schedule', { scheduledAt }).expect(200);
  });
});

describe("a company's access", () => {
  it("excludes another company's request and its photo", async () => {
    const { receivedId, photoPath } = await sendTestRequest(server, photo);
    const otherCompany = await createTestCompany(server);

    expect(await otherCompany.listRequests()).toEqual([]);
    await otherCompany.api.get(photoPath).expect(404);
    await otherCompany.reply(receivedId).expect(404);
  });

  it('excludes an unshared photo of the same home', async () => {
    const { resident, company, receivedId } = await sendTestRequest(server, photo);
    const unsharedUrl = await resident.upload(photo);

    await company.api.get(unsharedUrl).expect(401);
    await company.api.get(`/company/fix-requests/${receivedId}/photos/1`).expect(404);
  });

  it('gives an upright photo without metadata or appended data', async () => {
    const taggedPhoto = await sharp(await createPng(40, 20))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'private-owner' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { company, photoPath } = await sendTestRequest(
      server,
      Buffer.concat([taggedPhoto, Buffer.from('private-video')]),
    );

    const { body } = await company.api.get(photoPath).expect(200);
    const { exif, width, height } = await sharp(body).metadata();
    expect({ exif, width, height }).toEqual({ exif: undefined, width: 20, height: 40 });
    expect(body.includes('private')).toBe(false);
  });

  it.each<{ cause: string; endAccess: (request: SentRequest) => Promise<unknown> }>([
    { cause: 'cancelling', endAccess: ({ postAction }) => postAction('cancel').expect(200) },
    {
      cause: 'closing',
      endAccess: (request) => advanceToScheduled(request).then(() => request.postAction('close').expect(200)),
    },
    { cause: 'blocking', endAccess: ({ company, resident }) => company.setPermission(resident, false) },
    {
      cause: 'a block that is lifted later',
      endAccess: ({ company, resident }) =>
        company.setPermission(resident, false).then(() => company.setPermission(resident, true)),
    },
    {
      cause: 'a block that was lifted before the sync',
      endAccess: ({ company, resident }) => company.setPermission(resident, true, { blockedAt: TIMESTAMP }),
    },
    { cause: 'deleting the account', endAccess: ({ resident }) => resident.api.delete('/account').expect(204) },
    { cause: 'restoring a backup', endAccess: () => reconcileAfterRestore(server.context) },
  ])('ends with $cause, with the answers of an unknown request', async ({ endAccess }) => {
    const request = await sendTestRequest(server, photo);
    const { company, photoPath, receivedId } = request;
    await endAccess(request);

    const expectedError = { code: 'not_found', message: 'No such fix request' };
    expect(await company.listRequests()).toEqual([]);
    await company.api.get(photoPath).expect(404, expectedError);
    await company.reply(receivedId).expect(404, expectedError);
  });

  it('is reported as ended to the resident after a block', async () => {
    const { resident, company, pullRequest } = await sendTestRequest(server, photo);
    await company.setPermission(resident, false);
    expect(await pullRequest()).toMatchObject({ status: 'sent', accessEndedAt: expect.any(String) });
  });

  it('survives a repeated push of a block from before sending', async () => {
    const { resident, company } = await sendTestRequest(server, photo, { isAllowed: false });
    const [record] = await pullRecords(resident, 'senderPermission');
    await resident.push({ type: 'senderPermission', record });
    expect(await company.listRequests()).toHaveLength(1);
  });

  it('survives allowing a company that was blocked before sending', async () => {
    const { resident, company } = await sendTestRequest(server, photo, { isAllowed: false });
    await company.setPermission(resident, true);
    expect(await company.listRequests()).toHaveLength(1);
  });

  it('leaves no grant of a deleted account', async () => {
    const { resident } = await sendTestRequest(server, photo);
    await resident.api.delete('/account').expect(204);
    expect(await server.database.$count(fixRequestGrants, eq(fixRequestGrants.homeId, resident.homeId))).toBe(0);
  });
});

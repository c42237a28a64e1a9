import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import type { HomeStores } from '@/db/homeDatabase';
import { formatCalendarDate } from '@/domain/dates';
import { createEmptyDraft, type DraftFields } from '@/domain/fix/draft';
import { buildFixPayload } from '@/domain/fix/payload';
import { shiftDate, toLocalDateTime } from '@/domain/timeZones';
import { changeStatusLocally } from '@/services/fix/localStatus';
import { writeCachedCompanies } from '@/services/inbox/companyCache';
import { writeSenderPermission } from '@/services/inbox/senderPermissions';
import type { FixRequest } from '@/types/records';

import { SAMPLE_COMPANIES } from './sampleCompanies';
import { deliverSampleMessage, deliverSampleReply } from './sampleMessages';
import { SAMPLE_ROOM_IDS } from './sampleRooms';
import type { DemoSeedContext } from './seedContext';

const { cleaner, housing, plumber, water } = SAMPLE_COMPANIES;

async function seedSentRequest(stores: HomeStores, fields: Partial<DraftFields>, sentAt: Date): Promise<FixRequest> {
  const { fixRequest, room, roomPhoto } = stores.repositories;
  const draft = await fixRequest.create({ ...createEmptyDraft(null, sentAt), ...fields });
  const sources = { rooms: await room.list(), roomPhotos: await roomPhoto.list(), address: '', email: '' };
  const sentPayload = buildFixPayload(draft, sources);
  return changeStatusLocally(stores, draft.id, { status: 'sent', sentAt: sentAt.toISOString(), sentPayload });
}

async function seedRequests(stores: HomeStores, now: Date, timeZone: string): Promise<void> {
  const tapRequest = await seedSentRequest(
    stores,
    {
      roomId: SAMPLE_ROOM_IDS.kitchen,
      category: 'plumbing',
      description: 'Dripping kitchen tap\nIt drips about once a second, even when it is fully closed.',
      serviceType: 'trades',
      companyId: plumber.id,
      sharedRoomIds: [SAMPLE_ROOM_IDS.kitchen],
    },
    subDays(now, 1),
  );
  await deliverSampleReply(stores, tapRequest, { companyId: plumber.id, receivedAt: subMinutes(now, 25), timeZone });

  await seedSentRequest(
    stores,
    {
      roomId: SAMPLE_ROOM_IDS.livingRoom,
      category: 'other',
      description: 'Clean the living room rug\nWool, with a tea stain near the sofa.',
      serviceType: 'cleaning',
      companyId: cleaner.id,
      sharedRoomIds: [SAMPLE_ROOM_IDS.livingRoom],
    },
    subDays(now, 2),
  );
}

async function seedMessages(stores: HomeStores, now: Date, timeZone: string): Promise<void> {
  const worksDate = shiftDate(toLocalDateTime(now, timeZone).date, { days: 8 });
  await deliverSampleMessage(stores, {
    companyId: water.id,
    subject: `Supply off on ${formatCalendarDate(worksDate, 'd MMMM')}`,
    body: 'Works in your street from 08:00.\n\nWe expect the water to be back by 13:00. Fill a kettle beforehand, and let the cold tap run for a minute afterwards.',
    receivedAt: subDays(now, 1).toISOString(),
    read: false,
    fixRequestId: null,
    scheduledAt: null,
  });
  await deliverSampleMessage(stores, {
    companyId: housing.id,
    subject: 'Gutter cleaning done',
    body: 'No further action is needed.\n\nWe cleared the gutters and downpipes at the front and the back. The next visit is in a year.',
    receivedAt: subDays(now, 8).toISOString(),
    read: true,
    fixRequestId: null,
    scheduledAt: null,
  });
}

/** Runs after the rooms are seeded. */
export function seedInbox({ database, now, timeZone }: DemoSeedContext): Promise<void> {
  return database.transaction(async (stores) => {
    await writeCachedCompanies(stores, Object.values(SAMPLE_COMPANIES));
    for (const company of [cleaner, housing, plumber, water]) await writeSenderPermission(stores, company.id, true);
    await seedMessages(stores, now, timeZone);
    await seedRequests(stores, now, timeZone);
  });
}

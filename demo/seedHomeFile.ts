import { subDays } from 'date-fns/subDays';

import { shiftDate, toLocalDateTime } from '@/domain/timeZones';
import { addAppliance } from '@/services/homeFile/appliances';
import { addDocument } from '@/services/homeFile/documents';
import type { HomeDocument } from '@/types/records';

import { type SampleFileKey, storeSampleFile } from './files/storeSampleFile';
import { SAMPLE_ROOM_IDS } from './sampleRooms';
import type { DemoSeedContext } from './seedContext';

const DISHWASHER_AGE_DAYS = 290;

type SampleDocument = Pick<HomeDocument, 'title' | 'kind' | 'roomId'> & {
  fileKey: SampleFileKey;
  ageDays: number;
  amount?: number;
  applianceId?: string;
};

async function seedAppliances(
  context: DemoSeedContext,
  today: string,
): Promise<{ dishwasherId: string; boilerId: string }> {
  const { database, repositories, now } = context;
  const dishwasherPurchaseDate = shiftDate(today, { days: -DISHWASHER_AGE_DAYS });
  const dishwasherFields = {
    name: 'Dishwasher',
    brand: 'Norda',
    modelNumber: 'DW-600',
    serialNumber: 'ND6-204-8831',
    roomId: SAMPLE_ROOM_IDS.kitchen,
    purchaseDate: dishwasherPurchaseDate,
    warrantyEnd: shiftDate(dishwasherPurchaseDate, { years: 2 }),
  };
  const dishwasher = await addAppliance(database, dishwasherFields, now);

  const televisionFields = {
    name: 'Television',
    brand: 'Lumen',
    modelNumber: 'L55-OLED',
    serialNumber: 'LM55-771-0426',
    roomId: SAMPLE_ROOM_IDS.livingRoom,
    purchaseDate: shiftDate(today, { years: -2, weeks: 3 }),
    warrantyEnd: shiftDate(today, { weeks: 3 }),
  };
  await addAppliance(database, televisionFields, now);

  const boiler = await repositories.appliance.create({
    name: 'Boiler',
    brand: 'Calder',
    modelNumber: 'Combi 30',
    serialNumber: 'CC30-118-5527',
    roomId: SAMPLE_ROOM_IDS.utility,
    purchaseDate: shiftDate(today, { years: -6, months: -3 }),
    warrantyEnd: shiftDate(today, { years: -1, months: -3 }),
  });
  return { dishwasherId: dishwasher.id, boilerId: boiler.id };
}

export async function seedHomeFile(context: DemoSeedContext): Promise<void> {
  const { database, repositories, files, now, timeZone } = context;
  const { kitchen, livingRoom, study, utility } = SAMPLE_ROOM_IDS;
  const today = toLocalDateTime(now, timeZone).date;
  const { dishwasherId, boilerId } = await seedAppliances(context, today);
  const dishwasher = { roomId: kitchen, applianceId: dishwasherId, ageDays: DISHWASHER_AGE_DAYS };

  const documents: SampleDocument[] = [
    { title: 'Paint and brushes', kind: 'receipt', fileKey: 'paintReceipt', roomId: study, ageDays: 6, amount: 64.2 },
    {
      title: 'Boiler service report',
      kind: 'other',
      fileKey: 'boilerReport',
      roomId: utility,
      ageDays: 45,
      applianceId: boilerId,
    },
    { title: 'Sofa receipt', kind: 'receipt', fileKey: 'sofaReceipt', roomId: livingRoom, ageDays: 122, amount: 849 },
    { title: 'Home insurance policy', kind: 'contract', fileKey: 'insurancePolicy', roomId: null, ageDays: 164 },
    { title: 'Dishwasher receipt', kind: 'receipt', fileKey: 'dishwasherReceipt', amount: 429, ...dishwasher },
    { title: 'Dishwasher quick guide', kind: 'manual', fileKey: 'dishwasherManual', ...dishwasher },
  ];
  for (const { fileKey, ageDays, amount = null, applianceId = null, ...fields } of documents) {
    const file = await storeSampleFile(files, fileKey, `${fields.title}.${fields.kind === 'receipt' ? 'jpg' : 'pdf'}`);
    const date = shiftDate(today, { days: -ageDays });
    await addDocument(
      database,
      { ...fields, ...file, amount, applianceId, date, currency: 'GBP' },
      subDays(now, ageDays),
    );
  }

  for (const [roomId, fileKey] of [
    [kitchen, 'kitchenPhoto'],
    [livingRoom, 'livingRoomPhoto'],
  ] as const) {
    const { fileUrl } = await storeSampleFile(files, fileKey, `${fileKey}.jpg`);
    await repositories.roomPhoto.create({ roomId, fileUrl });
  }
}

import type { HomeStores } from '@/db/homeDatabase';

import { SAMPLE_FIXTURES, SAMPLE_FURNITURE } from './sampleContents';
import { SAMPLE_ROOMS } from './sampleRooms';

function splitId<Fields>({ id, ...fields }: Fields & { id: string }): {
  id: string;
  fields: Omit<Fields & { id: string }, 'id'>;
} {
  return { id, fields };
}

export async function seedRooms({ repositories }: Pick<HomeStores, 'repositories'>): Promise<void> {
  await repositories.room.createMany(SAMPLE_ROOMS.map(splitId));
  await repositories.furnitureItem.createMany(SAMPLE_FURNITURE.map(splitId));
  await repositories.fixture.createMany(SAMPLE_FIXTURES.map(splitId));
}

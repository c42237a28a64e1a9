import { subDays } from 'date-fns/subDays';

import { estimateCost, GUIDE_CURRENCY } from '@/domain/renovation/costs';
import { planRenovation } from '@/domain/renovation/plan';
import { addIdea } from '@/services/renovate/renovationIdeas';

import { SAMPLE_ROOM_IDS, SAMPLE_ROOMS } from './sampleRooms';
import type { DemoSeedContext } from './seedContext';

const SAMPLE_IDEAS = [
  { roomId: SAMPLE_ROOM_IDS.study, kind: 'windows', status: 'done', ageInDays: 41 },
  { roomId: SAMPLE_ROOM_IDS.livingRoom, kind: 'insulation', status: 'planned', ageInDays: 12 },
  { roomId: SAMPLE_ROOM_IDS.bathroom, kind: 'bathroom', status: 'idea', ageInDays: 5 },
] as const;

export async function seedRenovations({ database, now }: DemoSeedContext): Promise<void> {
  for (const { ageInDays, ...idea } of SAMPLE_IDEAS) {
    const room = SAMPLE_ROOMS.find(({ id }) => id === idea.roomId);
    const plan =
      room &&
      planRenovation(
        idea.kind,
        room,
        SAMPLE_ROOMS.filter(({ floor }) => floor === room.floor),
      );
    if (!plan) throw new Error(`A renovation of kind ${idea.kind} does not fit the sample room ${idea.roomId}.`);
    await addIdea(
      database,
      { ...idea, estCost: estimateCost(plan).amount, currency: GUIDE_CURRENCY },
      subDays(now, ageInDays),
    );
  }
}

import { seedHome } from './sampleHome';
import { seedRooms } from './seedRooms';
import type { DemoSeedContext } from './seedContext';
import { seedCosts } from './seedCosts';
import { seedHomeFile } from './seedHomeFile';
import { seedInbox } from './seedInbox';
import { seedPlan } from './seedPlan';
import { seedRenovations } from './seedRenovations';

export async function seedDemoHome(context: DemoSeedContext): Promise<void> {
  await seedHome(context);
  await seedRooms(context);
  await seedRenovations(context);
  await seedPlan(context);
  await seedHomeFile(context);
  await seedInbox(context);
  await seedCosts(context);
}

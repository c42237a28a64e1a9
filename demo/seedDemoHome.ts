import { seedHome } from './sampleHome';
import { seedRooms } from './seedRooms';
import type { DemoSeedContext } from './seedContext';

export async function seedDemoHome(context: DemoSeedContext): Promise<void> {
  await seedHome(context);
  await seedRooms(context);
}

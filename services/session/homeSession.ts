import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/adapters/adapters';
import { openHomeDatabase, type HomeDatabase } from '@/db/homeDatabase';
import { createDemoServices } from '@/demo/createDemoServices';
import { SAMPLE_HOME_ID } from '@/demo/sampleHome';
import type { User } from '@/services/auth';
import { createAccountServices, type HomeServices } from '@/services/homeServices';

export interface HomeSession {
  /** Null in the demo. */
  user: User | null;
  database: HomeDatabase;
  services: HomeServices;
}

export async function openDemoSession(adapters: Adapters): Promise<HomeSession> {
  const database = await openHomeDatabase({ ...adapters, name: 'demo.db', homeId: SAMPLE_HOME_ID, hasOutbox: false });
  return { user: null, database, services: createDemoServices({ database, adapters }) };
}

/** Each user id has its own database, so pending changes never reach another account. */
export async function openAccountSession(adapters: Adapters, user: User, api: AxiosInstance): Promise<HomeSession> {
  const database = await openHomeDatabase({ ...adapters, name: `home-${user.id}.db`, homeId: user.homeId });
  return { user, database, services: createAccountServices({ api, database, adapters }) };
}

export async function closeHomeSession({ database, services }: HomeSession): Promise<void> {
  await services.sync.stop();
  await database.close();
}

/** Closes the session and deletes its database and files from the device. */
export async function eraseHomeSession(adapters: Adapters, { database, services }: HomeSession): Promise<void> {
  await services.sync.stop();
  await services.files.eraseAll();
  adapters.temporaryFiles.deleteAll();
  await database.close();
  await adapters.sqlite.deleteDatabase(database.name);
}

import { createContext, useContext } from 'react';

import type { HomeDatabase } from '@/db/homeDatabase';

export const HomeDatabaseContext = createContext<HomeDatabase | null>(null);

export function useHomeDatabase(): HomeDatabase {
  const database = useContext(HomeDatabaseContext);
  if (!database) throw new Error('useHomeDatabase requires a HomeDatabaseContext provider.');
  return database;
}

import { createContext } from 'react';

import type { HomeSession } from '@/services/session/homeSession';

import { useRequiredContext } from './useRequiredContext';

export const HomeSessionContext = createContext<HomeSession | null>(null);

export function useHomeSession(): HomeSession {
  return useRequiredContext(HomeSessionContext, 'HomeSessionContext');
}

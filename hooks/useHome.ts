import { createContext } from 'react';

import type { Home, Room } from '@/types/records';

import { useRequiredContext } from './useRequiredContext';

/** Provided once the home and its rooms have loaded, so that screens need no loading state for them. */
export const HomeContext = createContext<{ home: Home; rooms: Room[] } | null>(null);

export function useHome(): Home {
  return useRequiredContext(HomeContext, 'HomeContext').home;
}

/** All rooms, by floor and then name. */
export function useRooms(): Room[] {
  return useRequiredContext(HomeContext, 'HomeContext').rooms;
}

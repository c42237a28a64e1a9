import { useMemo } from 'react';

import type { HomeRecords } from '@/domain/chat/types';
import { useRecords } from '@/hooks/records';
import { useHome, useRooms } from '@/hooks/useHome';

/** Undefined until every list has loaded. */
export function useHomeRecords(): HomeRecords | undefined {
  const home = useHome();
  const rooms = useRooms();
  const { data: fixtures } = useRecords('fixture');
  const { data: appliances } = useRecords('appliance');
  const { data: reminders } = useRecords('reminder');
  return useMemo(
    () => fixtures && appliances && reminders && { home, rooms, fixtures, appliances, reminders },
    [home, rooms, fixtures, appliances, reminders],
  );
}

import { useEffect, useMemo, useState } from 'react';

import { toLocalDateTime } from '@/domain/timeZones';
import { useAdapters } from '@/hooks/useAdapters';
import { useHome } from '@/hooks/useHome';

const CHECK_INTERVAL_MS = 60_000;

export interface HomeClock {
  /** An instant within `today`. It advances only when the home's date changes. */
  now: Date;
  today: string;
  timeZone: string;
}

export function useHomeClock(): HomeClock {
  const { timeZone } = useHome();
  const { appState } = useAdapters();
  const [now, setNow] = useState(() => new Date());
  const clock = useMemo(() => ({ now, timeZone, today: toLocalDateTime(now, timeZone).date }), [now, timeZone]);

  useEffect(() => {
    function updateDate(): void {
      const currentTime = new Date();
      if (toLocalDateTime(currentTime, clock.timeZone).date !== clock.today) setNow(currentTime);
    }
    const timer = setInterval(updateDate, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateDate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return clock;
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createQueryClient } from '@/hooks/queryClient';
import { HomeDatabaseContext, useRecordInvalidation } from '@/hooks/records';
import { HomeSessionContext } from '@/hooks/useHomeSession';
import { useSessionState } from '@/hooks/useSessionManager';
import type { HomeSession } from '@/services/session/homeSession';

interface SessionProps {
  homeSession: HomeSession;
  children: ReactNode;
}

function SessionContexts({ homeSession, children }: SessionProps): ReactElement {
  useRecordInvalidation(homeSession.database);
  return (
    <HomeSessionContext value={homeSession}>
      <HomeDatabaseContext value={homeSession.database}>{children}</HomeDatabaseContext>
    </HomeSessionContext>
  );
}

/** Each session has its own query cache, so that nothing of one account is shown in another. */
function SessionQueries(props: SessionProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SessionContexts {...props} />
    </QueryClientProvider>
  );
}

export function HomeSessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { homeSession } = useSessionState();
  if (!homeSession) return null;
  return (
    <SessionQueries key={homeSession.database.name} homeSession={homeSession}>
      {children}
    </SessionQueries>
  );
}

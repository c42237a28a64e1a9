import { createContext } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from '@/services/session/sessionManager';

import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/adapters/adapters';
import { openDeviceSettings } from '@/db/deviceSettings';
import { seedDemoHome } from '@/demo/seedDemoHome';
import { createSerialQueue } from '@/domain/serialQueue';
import { ApiError, createApiClient } from '@/services/apiClient';
import { deleteAccount, requestSignInCode, revokeSession, verifySignInCode, type User } from '@/services/auth';
import { getErrorMessage } from '@/services/errorMessages';
import { resetViewStores } from '@/stores/resetViewStores';
import { showToast } from '@/stores/toastStore';

import {
  closeHomeSession,
  eraseHomeSession,
  openAccountSession,
  openDemoSession,
  type HomeSession,
} from './homeSession';

export interface SessionState {
  homeSession: HomeSession | null;
  /** Why the last session ended, when it was not a sign-out. */
  interruption: { reason: 'expired'; email: string } | { reason: 'accountDeleted' } | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  startDemo(): Promise<void>;
  /** Erases the demo. An account's local copy is erased too, unless it has changes that the server lacks. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then everything on this device. */
  deleteData(): Promise<void>;
  dismissInterruption(): Promise<void>;
}

/** A null user is the demo. `isErasing` makes the next launch finish an erasure that was interrupted. */
interface StoredSession {
  user: User | null;
  isErasing?: boolean;
}

const SESSION_KEY = 'session';

function showFailure(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}

/** Resolves once the session of the last launch has been reopened. */
export async function openSessionManager(adapters: Adapters, baseUrl: string): Promise<SessionManager> {
  const settings = await openDeviceSettings(adapters.sqlite);
  const store = createStore<SessionState>(() => ({ homeSession: null, interruption: null }));
  const publicApi = createApiClient({ baseUrl });
  const enqueue = createSerialQueue();
  const endingsBySession = new WeakMap<HomeSession, Promise<void>>();
  let accountApi: AxiosInstance | null = null;

  function showSession(homeSession: HomeSession | null, interruption: SessionState['interruption'] = null): void {
    resetViewStores();
    store.setState({ homeSession, interruption });
  }

  function openWithoutToken(user: User | null): Promise<HomeSession> {
    return user ? openAccountSession(adapters, user, publicApi) : openDemoSession(adapters);
  }

  async function forgetSession(): Promise<void> {
    await adapters.notifications.cancelAll();
    await adapters.tokenStore.remove();
    await settings.remove(SESSION_KEY);
  }

  async function eraseSession(session: HomeSession): Promise<void> {
    await settings.set(SESSION_KEY, { user: session.user, isErasing: true } satisfies StoredSession);
    await eraseHomeSession(adapters, session);
    await forgetSession();
  }

  /** Ends `session` once. A later call, such as for a late response, shares the first one's outcome. */
  function endSession(
    session: HomeSession | null,
    interruption: SessionState['interruption'],
    cleanUp: (session: HomeSession) => Promise<void>,
  ): Promise<void> {
    if (!session) return Promise.resolve();
    const ending =
      endingsBySession.get(session) ??
      enqueue(() => {
        accountApi = null;
        showSession(null, interruption);
        return cleanUp(session);
      });
    endingsBySession.set(session, ending);
    return ending;
  }

  async function suspendSession(session: HomeSession): Promise<void> {
    await closeHomeSession(session);
    await adapters.tokenStore.remove();
  }

  async function leaveSession(session: HomeSession): Promise<void> {
    await session.services.sync.stop();
    if ((await session.database.listPendingRecordIds()).length === 0) return eraseSession(session);
    await closeHomeSession(session);
    await forgetSession();
  }

  async function startAccount(user: User, token: string): Promise<void> {
    accountApi = createApiClient({
      baseUrl,
      token,
      onUnauthorized: () =>
        void endSession(session, { reason: 'expired', email: user.email }, suspendSession).catch(showFailure),
      onAccountDeleted: () => void endSession(session, { reason: 'accountDeleted' }, eraseSession).catch(showFailure),
    });
    const session = await openAccountSession(adapters, user, accountApi);
    session.services.sync.start();
    showSession(session);
  }

  async function restoreSession(): Promise<void> {
    const stored = await settings.get<StoredSession>(SESSION_KEY);
    // The iOS keychain survives a reinstall, while the databases do not.
    if (!stored) return adapters.tokenStore.remove();
    if (stored.isErasing) return eraseSession(await openWithoutToken(stored.user));
    if (!stored.user) return showSession(await openDemoSession(adapters));
    const token = await adapters.tokenStore.read();
    if (token) await startAccount(stored.user, token);
    else showSession(null, { reason: 'expired', email: stored.user.email });
  }

  async function signIn(email: string, code: string): Promise<void> {
    const { user, token } = await verifySignInCode(publicApi, email, code);
    // In this order, an interruption cannot pair one account's token with another's database.
    await adapters.tokenStore.remove();
    await settings.set(SESSION_KEY, { user } satisfies StoredSession);
    await adapters.tokenStore.write(token);
    await startAccount(user, token);
  }

  async function startDemo(): Promise<void> {
    await settings.set(SESSION_KEY, { user: null, isErasing: true } satisfies StoredSession);
    const session = await openDemoSession(adapters);
    const { database, services } = session;
    const { timeZone } = adapters.system.getLocale();
    try {
      await seedDemoHome({
        database,
        repositories: database.repositories,
        files: services.files,
        adapters,
        now: new Date(),
        timeZone,
      });
    } catch (error) {
      await eraseSession(session);
      throw error;
    }
    await settings.set(SESSION_KEY, { user: null } satisfies StoredSession);
    showSession(session);
  }

  async function signOut(): Promise<void> {
    const api = accountApi;
    await endSession(store.getState().homeSession, null, leaveSession);
    // Signing out works offline: a token that could not be revoked is deleted here and expires on the server.
    if (api) void Promise.allSettled([revokeSession(api)]);
  }

  async function deleteData(): Promise<void> {
    const { homeSession } = store.getState();
    try {
      if (accountApi) await deleteAccount(accountApi);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'account_deleted')) throw error;
    }
    await endSession(homeSession, homeSession?.user ? { reason: 'accountDeleted' } : null, eraseSession);
  }

  await enqueue(restoreSession);
  return {
    store,
    requestCode: (email) => requestSignInCode(publicApi, email),
    signIn: (email, code) => enqueue(() => signIn(email, code)),
    startDemo: () => enqueue(startDemo),
    signOut,
    deleteData,
    dismissInterruption: () =>
      enqueue(async () => {
        await forgetSession();
        showSession(null);
      }),
  };
}

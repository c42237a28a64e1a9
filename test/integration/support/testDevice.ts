import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { SqliteAdapter } from '@/adapters/sqlite';
import { createApiClient } from '@/services/apiClient';
import { createFileService } from '@/services/files';
import { createSyncService } from '@/services/sync';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createTestFileStorage, testUploadBodies } from '@/test/support/testFileStorage';
import { createTestSqlite } from '@/test/support/testSqlite';

import { createNetworkError } from './networkFaults';
import type { Session, TestServer } from './testServer';

/** Stands between the device and the server. `send` performs the real request. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

export interface TestDeviceOptions {
  /** How far the device's clock is ahead. */
  clockSkewMs?: number;
  sqlite?: SqliteAdapter;
}

function createEventSource<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** A phone runs SQLite on another thread, so requests and responses make progress between two statements. */
function createAsynchronousSqlite(): SqliteAdapter {
  const sqlite = createTestSqlite();
  return {
    ...sqlite,
    async openDatabase(name) {
      const connection = await sqlite.openDatabase(name);
      return {
        ...connection,
        async execute(sql, parameters) {
          await setImmediate();
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}

/** The app's database and services for one signed-in device. Sync runs on `sync.syncNow()`, or after `sync.start()`. */
export async function createTestDevice(
  server: Pick<TestServer, 'baseUrl'>,
  session: Session,
  { clockSkewMs = 0, sqlite = createAsynchronousSqlite() }: TestDeviceOptions = {},
) {
  const sendOverHttp = axios.getAdapter('http');
  const connectivityEvents = createEventSource<boolean>();
  const appState = createEventSource<boolean>();
  const sessionEvents: ('unauthorized' | 'accountDeleted')[] = [];
  const clock = { skewMs: clockSkewMs };
  let isConnected = true;
  let interceptor: RequestInterceptor | null = null;

  const adapters = {
    createId: randomUUID,
    fileStorage: createTestFileStorage(),
    uploadBodies: testUploadBodies,
    connectivity: { isConnected: () => isConnected, subscribe: connectivityEvents.subscribe },
    appState,
  };

  async function openServices(token: string) {
    const api = createApiClient({
      baseUrl: server.baseUrl,
      token,
      onUnauthorized: () => sessionEvents.push('unauthorized'),
      onAccountDeleted: () => sessionEvents.push('accountDeleted'),
    });
    api.defaults.adapter = async (request) => {
      if (!isConnected) throw createNetworkError(request);
      return interceptor ? interceptor(request, () => sendOverHttp(request)) : sendOverHttp(request);
    };
    const getDeviceTimeMs = () => Date.now() + clock.skewMs;
    const database = await createTestDatabase({ sqlite, homeId: session.user.homeId, getDeviceTimeMs });
    const files = createFileService({ api, database, adapters });
    const sync = createSyncService({ api, database, files, adapters });
    return { api, database, repositories: database.repositories, files, sync };
  }

  const device = {
    ...(await openServices(session.token)),
    session,
    adapters,
    sessionEvents,
    clock,
    setConnected(isNowConnected: boolean) {
      isConnected = isNowConnected;
      connectivityEvents.emit(isNowConnected);
    },
    interceptRequests(nextInterceptor: RequestInterceptor | null) {
      interceptor = nextInterceptor;
    },
    async close() {
      await device.sync.stop();
      await device.database.close();
    },
    /** Ends the app and launches it again over the same storage, optionally with another session. */
    async restart({ token } = device.session) {
      await device.close();
      Object.assign(device, await openServices(token));
    },
  };
  return device;
}

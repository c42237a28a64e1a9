/* eslint-disable @typescript-eslint/no-require-imports -- a jest.mock factory cannot use imports */

// Replaces the packages whose native code jest-expo does not mock, or mocks without behaviour.

jest.mock('expo-sqlite', () => {
  const Database = require('libsql');
  const databases = new Map();
  return {
    async openDatabaseAsync(name: string) {
      const database = databases.get(name) ?? new Database(':memory:');
      databases.set(name, database);
      return {
        async getAllAsync(sql: string, parameters: unknown[]) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0) return statement.all(parameters);
          statement.run(parameters);
          return [];
        },
        isInTransactionAsync: async () => database.inTransaction,
        async closeAsync() {},
      };
    },
    deleteDatabaseAsync: async (name: string) => void databases.delete(name),
    deleteAllDatabases: () => databases.clear(),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  IosAuthorizationStatus: {},
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('@/config/appConfig').createAppConfig('./assets');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig, linkingUri: 'lintel://' } };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('expo-gl', () => ({ GLView: () => null }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

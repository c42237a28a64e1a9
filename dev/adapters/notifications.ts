import type {
  LocalNotification,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from '@/adapters/notifications';

export interface FakeNotifications extends Notifications {
  listScheduled(): LocalNotification[];
  setPermission(permission: NotificationPermission): void;
  emitResponse(response: NotificationResponse): void;
}

declare global {
  /** Inspects and drives the preview's notifications from the console or from an end-to-end test. */
  var previewNotifications: FakeNotifications | undefined;
}

/** Keeps the schedule in memory and delivers nothing. */
export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  let permission: NotificationPermission = 'granted';

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    listScheduledIds: async () => [...scheduled.keys()],
    async schedule(notification) {
      scheduled.set(notification.id, notification);
    },
    async cancel(id) {
      scheduled.delete(id);
    },
    cancelAll: async () => scheduled.clear(),
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    listScheduled: () => [...scheduled.values()].sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime()),
    setPermission(value) {
      permission = value;
    },
    emitResponse: (response) => listeners.forEach((listener) => listener(response)),
  };
}

export const fakeNotifications = createFakeNotifications();

globalThis.previewNotifications = fakeNotifications;

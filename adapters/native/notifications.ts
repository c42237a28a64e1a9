import * as ExpoNotifications from 'expo-notifications';
import { z } from 'zod';

import type { NotificationPermission, NotificationResponse, Notifications } from '@/adapters/notifications';
import { t } from '@/i18n';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const DONE_ACTION_ID = 'done';

const targetSchema = z.object({ reminderId: z.string(), occurrenceIndex: z.number() });

// Without a handler, nothing is shown while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

let registration: Promise<unknown> | undefined;

/** Android 13 shows no permission prompt until a channel exists. On iOS the channel call does nothing. */
function registerChannelAndCategory(): Promise<unknown> {
  registration ??= Promise.all([
    ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('plan.notifications.channel'),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    }),
    // The action opens the app, because JavaScript does not run for it while the app is terminated.
    ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: DONE_ACTION_ID, buttonTitle: t('plan.status.done'), options: { opensAppToForeground: true } },
    ]),
  ]);
  return registration;
}

function toPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted || status.ios?.status === ExpoNotifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toResponse({
  actionIdentifier,
  notification,
}: ExpoNotifications.NotificationResponse): NotificationResponse | null {
  const target = targetSchema.safeParse(notification.request.content.data);
  if (!target.success) return null;
  return { action: actionIdentifier === DONE_ACTION_ID ? 'done' : 'open', target: target.data };
}

export const nativeNotifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

  async requestPermission() {
    await registerChannelAndCategory();
    return toPermission(await ExpoNotifications.requestPermissionsAsync());
  },

  async listScheduledIds() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async schedule({ id, title, body, fireAt, target }) {
    await registerChannelAndCategory();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID, data: { ...target } },
      trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },

  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  onResponse(listener) {
    const handleResponse = (nativeResponse: ExpoNotifications.NotificationResponse): void => {
      ExpoNotifications.clearLastNotificationResponse();
      // Android keeps a notification in the tray after one of its actions is pressed.
      void ExpoNotifications.dismissNotificationAsync(nativeResponse.notification.request.identifier);
      const response = toResponse(nativeResponse);
      if (response) listener(response);
    };
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

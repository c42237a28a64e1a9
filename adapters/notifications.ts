export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationTarget {
  reminderId: string;
  occurrenceIndex: number;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  target: NotificationTarget;
}

export interface NotificationResponse {
  action: 'open' | 'done';
  target: NotificationTarget;
}

/** Local notifications, which the operating system stores and delivers while the app is closed. */
export interface Notifications {
  /** `denied` means that only system settings can change the permission. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes scheduled and delivered notifications. */
  cancelAll(): Promise<void>;
  /** Also reports the response that launched the app, once. Returns the unsubscribe function. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}

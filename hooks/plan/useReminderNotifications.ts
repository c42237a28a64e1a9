import { useEffect, useEffectEvent, useState } from 'react';

import type { NotificationResponse } from '@/adapters/notifications';
import { createSerialQueue } from '@/domain/serialQueue';
import { useHomeDatabase } from '@/hooks/records';
import { useAdapters } from '@/hooks/useAdapters';
import { t } from '@/i18n';
import { reconcileNotifications } from '@/services/reminders/reminderNotifications';
import { showToast } from '@/stores/toastStore';

import { openOccurrence } from './reminderNavigation';
import { useNotificationPermission } from './useNotificationPermission';
import { useOccurrenceActions } from './useOccurrenceActions';

const RECONCILE_DELAY_MS = 300;

function useNotificationSchedule(): void {
  const database = useHomeDatabase();
  const { appState, notifications } = useAdapters();
  const { permission } = useNotificationPermission();
  const [enqueue] = useState(createSerialQueue);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function reconcile(): void {
      enqueue(() => reconcileNotifications(database, notifications, { signal })).catch(() => {
        if (!signal.aborted) showToast({ message: t('plan.notifications.failed'), isError: true });
      });
    }

    reconcile();
    const unsubscribe = database.subscribe(({ types }) => {
      if (!types.has('reminder') && !types.has('room') && !types.has('home')) return;
      clearTimeout(timer);
      timer = setTimeout(reconcile, RECONCILE_DELAY_MS);
    });
    // Also on leaving the foreground, where a pending timer would be suspended.
    const unsubscribeFromAppState = appState.subscribe(reconcile);
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
      unsubscribeFromAppState();
    };
  }, [appState, database, enqueue, notifications, permission]);
}

function useNotificationResponses(): void {
  const { notifications } = useAdapters();
  const { complete } = useOccurrenceActions();
  const handleResponse = useEffectEvent(({ action, target }: NotificationResponse) =>
    action === 'done' ? complete(target) : openOccurrence({ ...target, isProjected: true }),
  );
  useEffect(() => notifications.onResponse((response) => handleResponse(response)), [notifications]);
}

/** Keeps the system's notifications in step with the reminders, and acts on the resident's responses to them. */
export function useReminderNotifications(): void {
  useNotificationSchedule();
  useNotificationResponses();
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationPermission } from '@/adapters/notifications';
import { useAdapters } from '@/hooks/useAdapters';

const NOTIFICATION_PERMISSION_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, unless the resident has already decided. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { appState, notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: NOTIFICATION_PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  });
  // The resident may return from system settings.
  useEffect(() => appState.subscribe(() => void refetch()), [appState, refetch]);

  return {
    permission,
    async requestPermission() {
      if (permission !== 'undetermined') return;
      queryClient.setQueryData(NOTIFICATION_PERMISSION_KEY, await notifications.requestPermission());
    },
  };
}

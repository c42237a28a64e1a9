import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/plan/useNotificationPermission';
import { useAdapters } from '@/hooks/useAdapters';

export function NotificationBanner({ hasReminders }: { hasReminders: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    const action = { label: t('common.openSettings'), onPress: () => void system.openSettings() };
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('plan.notifications.denied')}
        action={action}
      />
    );
  }
  if (permission !== 'undetermined' || !hasReminders) return null;
  const action = { label: t('plan.notifications.allow'), onPress: () => void requestPermission() };
  return (
    <Notice tone="info" icon="notifications-outline" message={t('plan.notifications.undetermined')} action={action} />
  );
}

import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/hooks/plan/useNotificationPermission';
import { useAction, type Action } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { getFixErrorMessage } from '@/services/fix/errorMessages';
import type { StatusChange } from '@/services/fix/localStatus';
import { showToast } from '@/stores/toastStore';

export function useStatusChange(id: string): Action<StatusChange> {
  const { t } = useTranslation();
  const { fixRequests } = useHomeSession().services;
  const { requestPermission } = useNotificationPermission();
  return useAction((change: StatusChange) => fixRequests.changeStatus(id, change), {
    onSuccess(_result, { status }) {
      if (status !== 'scheduled') return;
      showToast({ message: t('fix.schedule.done') });
      void requestPermission();
    },
    onError: (error) => showToast({ message: getFixErrorMessage(error), isError: true }),
  });
}

import { useTranslation } from 'react-i18next';

import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useHome } from '@/hooks/useHome';
import { useHomeSession } from '@/hooks/useHomeSession';
import { shareInventory } from '@/services/export/shareInventory';
import { showToast } from '@/stores/toastStore';

export function useInventorySharing(): Action<void> {
  const { t } = useTranslation();
  const { database, services } = useHomeSession();
  const { imageConverter, fileSharer } = useAdapters();
  const home = useHome();
  const { today } = useHomeClock();
  return useAction(() => shareInventory({ database, files: services.files, imageConverter, fileSharer }, home, today), {
    onSuccess: () => showToast({ message: t('common.pdfMade') }),
    onError: () => showToast({ message: t('settings.inventory.failed'), isError: true }),
  });
}

import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toastStore';

import { useAdapters } from './useAdapters';

/** Returns the function that opens a page in the device's browser. */
export function useLinkOpener(): (url: string) => void {
  const { t } = useTranslation();
  const { system } = useAdapters();
  return (url) => {
    system.openUrl(url).catch(() => showToast({ message: t('schemes.detail.openFailed'), isError: true }));
  };
}

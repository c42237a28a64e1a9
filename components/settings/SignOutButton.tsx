import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSyncStatus } from '@/hooks/sync';
import { useAction } from '@/hooks/useAction';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useSessionManager } from '@/hooks/useSessionManager';

/** Signs out of an account, or leaves the demo. */
export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { user } = useHomeSession();
  const { pendingCount } = useSyncStatus();
  const sessionManager = useSessionManager();
  const signOut = useAction(() => sessionManager.signOut());
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t(user ? 'settings.account.signOut' : 'settings.account.exitDemo');

  function getSheetText(): { title: string; message: string; destructiveLabel?: string } {
    if (!user) return { title: t('settings.account.exitDemoTitle'), message: t('settings.account.exitDemoMessage') };
    if (pendingCount === 0) {
      return { title: t('settings.account.signOutTitle'), message: t('settings.account.signOutMessage') };
    }
    return {
      title: t('settings.account.pendingTitle', { count: pendingCount }),
      message: t('settings.account.pendingMessage'),
      destructiveLabel: t('settings.account.signOutAnyway'),
    };
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={label}
        isLoading={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        safeLabel={t(user ? 'settings.account.staySignedIn' : 'settings.account.stayInDemo')}
        destructiveLabel={label}
        onConfirm={() => signOut.run()}
        {...getSheetText()}
      />
    </>
  );
}

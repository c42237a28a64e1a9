import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { BulletList } from '@/components/ui/BulletList';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useHome } from '@/hooks/useHome';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSessionManager } from '@/hooks/useSessionManager';

const ACCOUNT_CONSEQUENCES = ['records', 'companies', 'phone', 'devices'] as const;
const DEMO_CONSEQUENCES = ['demo'] as const;

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useHomeSession();
  const home = useHome();
  const isOnline = useIsOnline();
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const deleteData = useAction(() => sessionManager.deleteData(), { onError: () => setHasFailed(true) });
  const consequences = user ? ACCOUNT_CONSEQUENCES : DEMO_CONSEQUENCES;

  function confirmDeletion(): void {
    setHasFailed(false);
    deleteData.run();
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          {!isOnline && <Notice icon="cloud-offline-outline" message={t('settings.deletion.offline')} />}
          {isOnline && hasFailed && <Notice tone="danger" message={t('settings.deletion.unconfirmed')} />}
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('settings.deletion.title')}
            isDisabled={!isOnline}
            isLoading={deleteData.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <PageTitle title={t('settings.deletion.heading')} subtitle={t('settings.deletion.introduction')} />
      <Card>
        <BulletList
          items={consequences.map((name) => t(`settings.deletion.${name}`))}
          icon="close-circle-outline"
          iconColor="danger"
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="download-outline"
          title={t('settings.deletion.exportFirst')}
          subtitle={t('settings.data.exportDetail')}
          onPress={() => router.push('/settings/export')}
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage', { name: home.name })}
        safeLabel={t('settings.deletion.keep')}
        destructiveLabel={t('settings.deletion.confirm')}
        onConfirm={confirmDeletion}
      />
    </Screen>
  );
}

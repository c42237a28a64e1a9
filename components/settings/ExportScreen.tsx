import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PageTitle } from '@/components/layout/PageTitle';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote, Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { StorageFullError } from '@/domain/storageErrors';
import { useArchiveExport } from '@/hooks/settings/useArchiveExport';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Archive, ArchiveProgress } from '@/services/export/createArchive';
import { showToast } from '@/stores/toastStore';

import { ExportResult } from './ExportResult';

const CONTENT_ROWS = [
  { name: 'files', icon: 'folder-open-outline' },
  { name: 'spreadsheets', icon: 'grid-outline' },
  { name: 'records', icon: 'code-slash-outline' },
] as const;

function ExportContents(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <PageTitle title={t('settings.export.heading')} subtitle={t('settings.export.introduction')} />
      <RowGroup>
        {CONTENT_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.export.${name}`)}
            subtitle={t(`settings.export.${name}Detail`)}
          />
        ))}
      </RowGroup>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('settings.export.offline')} />}
    </>
  );
}

function ExportProgress({ progress }: { progress: ArchiveProgress | null }): ReactElement {
  const { t } = useTranslation();
  const label = progress
    ? t('settings.export.progress', {
        fileNumber: progress.processedFileCount + 1,
        totalFileCount: progress.totalFileCount,
      })
    : t('settings.export.preparing');
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar label={label} fraction={progress ? progress.processedFileCount / progress.totalFileCount : 0} />
      <Text variant="caption" color="muted">
        {t('settings.export.keepOpen')}
      </Text>
    </Card>
  );
}

function ShareButton({ archive }: { archive: Archive }): ReactElement {
  const { t } = useTranslation();
  const share = useAction(() => archive.share(), {
    onError: () => showToast({ message: t('settings.export.shareFailed'), isError: true }),
  });
  return <Button icon="share-outline" label={t('settings.export.share')} onPress={() => share.run()} />;
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, start, cancel } = useArchiveExport();

  function renderFooter(): ReactElement {
    switch (state.status) {
      case 'idle':
        return <Button label={t('settings.export.start')} onPress={start} />;
      case 'running':
        return (
          <>
            <ExportProgress progress={state.progress} />
            <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
          </>
        );
      case 'failed':
        return (
          <>
            <Notice
              tone="danger"
              message={t(`settings.export.${state.error instanceof StorageFullError ? 'storageFull' : 'failed'}`)}
            />
            <Button label={t('common.retry')} onPress={start} />
          </>
        );
      case 'finished':
        return (
          <>
            <ShareButton archive={state.archive} />
            <Button variant="plain" label={t('settings.export.again')} onPress={start} />
          </>
        );
    }
  }

  return (
    <Screen title={t('settings.export.title')} footer={renderFooter()}>
      {state.status === 'finished' ? <ExportResult archive={state.archive} /> : <ExportContents />}
      <Footnote icon="lock-open-outline" message={t('settings.export.warning')} />
    </Screen>
  );
}

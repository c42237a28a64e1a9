import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BulletList } from '@/components/ui/BulletList';
import { Card, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Archive } from '@/services/export/createArchive';

const MAX_LISTED_FILE_COUNT = 20;

export function ExportResult({ archive }: { archive: Archive }): ReactElement {
  const { t } = useTranslation();
  const { fileName, recordCount, fileCount, missingFileNames, isUpToDate } = archive;
  const isComplete = missingFileNames.length === 0;
  const unlistedCount = missingFileNames.length - MAX_LISTED_FILE_COUNT;
  const counts = [
    t('settings.export.recordCount', { count: recordCount }),
    t('settings.export.fileCount', { count: fileCount }),
  ];
  return (
    <>
      <View aria-live="polite">
        <EmptyState
          icon={isComplete ? 'checkmark' : 'alert'}
          tone={isComplete ? 'success' : 'warning'}
          title={t(isComplete ? 'settings.export.ready' : 'settings.export.incomplete')}
        />
      </View>
      <RowGroup>
        <ListRow icon="archive-outline" title={fileName} subtitle={counts.join(' · ')} />
      </RowGroup>
      {!isUpToDate && <Notice icon="cloud-offline-outline" message={t('settings.export.outdated')} />}
      {!isComplete && (
        <>
          <Notice tone="warning" message={t('settings.export.missing', { count: missingFileNames.length })} />
          <Card>
            <BulletList
              items={missingFileNames.slice(0, MAX_LISTED_FILE_COUNT)}
              icon="document-outline"
              iconColor="warning"
            />
            {unlistedCount > 0 && (
              <Text color="muted">{t('settings.export.moreMissing', { count: unlistedCount })}</Text>
            )}
          </Card>
        </>
      )}
    </>
  );
}

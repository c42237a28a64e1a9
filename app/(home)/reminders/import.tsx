import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { BinImportPreview } from '@/components/plan/BinImportPreview';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useBinCalendarFile } from '@/hooks/plan/useBinCalendarFile';

export default function ImportBinCalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { bins, errorMessage, isReading, chooseFile } = useBinCalendarFile();
  if (bins.length > 0) return <BinImportPreview bins={bins} errorMessage={errorMessage} onChooseFile={chooseFile} />;

  return (
    <Screen
      title={t('plan.import.title')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button icon="document-outline" label={t('plan.import.choose')} isLoading={isReading} onPress={chooseFile} />
        </>
      }
    >
      <EmptyState icon="trash-outline" title={t('plan.import.introTitle')} message={t('plan.import.intro')} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { FileImport, ImportSource } from '@/hooks/media/useFileImport';
import { useAdapters } from '@/hooks/useAdapters';

export const SOURCE_ICONS = { camera: 'camera-outline', library: 'images-outline', file: 'document-outline' } as const;

interface SourceSheetProps {
  title: string;
  sources: readonly ImportSource[];
  fileImport: FileImport;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu of sources, and the explanation that follows when the camera permission is refused. */
export function SourceSheet({ sources, fileImport, ...sheet }: SourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const actions = sources.map((source) => ({
    label: t(`media.sources.${source}`),
    icon: SOURCE_ICONS[source],
    onPress: () => fileImport.pick(source),
  }));

  function openSettings(): void {
    fileImport.dismissCameraRefusal();
    void system.openSettings();
  }

  return (
    <>
      <ActionSheet {...sheet} actions={actions} />
      <Sheet
        isOpen={fileImport.isCameraRefused}
        onClose={fileImport.dismissCameraRefusal}
        title={t('media.cameraRefused.title')}
      >
        <Text color="secondary" className="mb-1">
          {t('media.cameraRefused.message')}
        </Text>
        <Button label={t('common.openSettings')} onPress={openSettings} />
        <Button variant="secondary" label={t('common.cancel')} onPress={fileImport.dismissCameraRefusal} />
      </Sheet>
    </>
  );
}

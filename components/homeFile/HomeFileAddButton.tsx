import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetMenuAction } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';

import { openNewAppliance, openNewDocument } from './navigation';

export function HomeFileAddButton({ roomId }: { roomId: string | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const actions: SheetMenuAction[] = [
    {
      label: t('homeFile.addDocument'),
      description: t('homeFile.addDocumentDescription'),
      icon: 'receipt-outline',
      onPress: () => openNewDocument(roomId),
    },
    {
      label: t('homeFile.addAppliance'),
      description: t('homeFile.addApplianceDescription'),
      icon: 'tv-outline',
      onPress: () => openNewAppliance(roomId),
    },
  ];
  return (
    <>
      <IconButton variant="primary" icon="add" label={t('homeFile.add')} onPress={() => setIsOpen(true)} />
      <ActionSheet title={t('homeFile.add')} actions={actions} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

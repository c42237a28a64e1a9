import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';

interface RecordMenuProps {
  title: string;
  onEdit: () => void;
  onDelete: () => void;
}

export function RecordMenu({ title, onEdit, onDelete }: RecordMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[
          { label: t('common.edit'), icon: 'pencil-outline', onPress: onEdit },
          { label: t('common.delete'), icon: 'trash-outline', isDestructive: true, onPress: onDelete },
        ]}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SenderControl } from '@/hooks/inbox/useSenderControl';

export function BlockSheet({ control }: { control: SenderControl }): ReactElement | null {
  const { t } = useTranslation();
  const { confirmation } = control;
  if (!confirmation) return null;
  return (
    <ConfirmSheet
      isOpen={confirmation.isOpen}
      onClose={control.closeConfirmation}
      title={t('inbox.block.title', { company: confirmation.company.name })}
      message={t('inbox.block.message', { count: confirmation.requestCount })}
      safeLabel={t('inbox.block.keep')}
      destructiveLabel={t('inbox.block.confirm')}
      onConfirm={control.confirmBlock}
    />
  );
}

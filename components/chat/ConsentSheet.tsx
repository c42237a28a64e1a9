import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ConsentSheetProps {
  isOpen: boolean;
  onDecide: (isEnabled: boolean) => void;
  /** The resident dismissed the sheet without deciding. */
  onClose: () => void;
}

export function ConsentSheet({ isOpen, onDecide, onClose }: ConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('chat.consent.title')}>
      <Text color="secondary">{t('chat.consent.message')}</Text>
      <RowGroup>
        <ListRow
          icon="paper-plane-outline"
          tone="info"
          title={t('chat.consent.sent')}
          subtitle={t('chat.consent.sentDetail')}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('chat.consent.notSent')}
          subtitle={t('chat.consent.notSentDetail')}
        />
      </RowGroup>
      <Footnote icon="shield-checkmark-outline" message={t('chat.consent.note')} />
      <Button label={t('chat.consent.accept')} onPress={() => onDecide(true)} />
      <Button variant="secondary" label={t('chat.consent.decline')} onPress={() => onDecide(false)} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ROW_CLASS_NAME } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

interface DisclosureProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

/** Unlike a ListRow, it never truncates its text. */
function Disclosure({ icon, tone, title, detail }: DisclosureProps): ReactElement {
  return (
    <View className={ROW_CLASS_NAME}>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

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
        <Disclosure
          icon="paper-plane-outline"
          tone="info"
          title={t('chat.consent.sent')}
          detail={t('chat.consent.sentDetail')}
        />
        <Disclosure
          icon="lock-closed-outline"
          title={t('chat.consent.notSent')}
          detail={t('chat.consent.notSentDetail')}
        />
      </RowGroup>
      <Footnote icon="shield-checkmark-outline" message={t('chat.consent.note')} />
      <Button label={t('chat.consent.accept')} onPress={() => onDecide(true)} />
      <Button variant="secondary" label={t('chat.consent.decline')} onPress={() => onDecide(false)} />
    </Sheet>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAllowedCompanyIds } from '@/hooks/inbox/useAllowedCompanyIds';
import { useAction } from '@/hooks/useAction';
import { useHome } from '@/hooks/useHome';
import { useHomeSession } from '@/hooks/useHomeSession';
import type { Home } from '@/types/records';

type SharingChoices = Partial<Pick<Home, 'isChatSharingEnabled' | 'isReceiptRecognitionEnabled'>>;

export function SharingSection(): ReactElement {
  const { t } = useTranslation();
  const { user, database } = useHomeSession();
  const { id, isChatSharingEnabled, isReceiptRecognitionEnabled } = useHome();
  const allowedCompanyCount = useAllowedCompanyIds().size;
  const saveChoices = useAction((choices: SharingChoices) => database.repositories.home.update(id, choices));
  const isRecognitionOn = isReceiptRecognitionEnabled !== false;
  const chosenChatText = t(isChatSharingEnabled ? 'settings.sharing.chatOn' : 'settings.sharing.chatOff');

  return (
    <Section title={t('settings.sharing.title')}>
      <RowGroup>
        <SwitchRow
          title={t('settings.sharing.chat')}
          subtitle={isChatSharingEnabled === null ? t('settings.sharing.chatUnset') : chosenChatText}
          isOn={isChatSharingEnabled === true}
          onChange={(isOn) => saveChoices.run({ isChatSharingEnabled: isOn })}
        />
        <SwitchRow
          title={t('settings.sharing.receipts')}
          subtitle={t(isRecognitionOn ? 'settings.sharing.receiptsOn' : 'settings.sharing.receiptsOff')}
          isOn={isRecognitionOn}
          onChange={(isOn) => saveChoices.run({ isReceiptRecognitionEnabled: isOn })}
        />
        <ListRow
          title={t('settings.sharing.senders')}
          subtitle={t('settings.sharing.senderCount', { count: allowedCompanyCount })}
          onPress={() => router.push('/senders')}
        />
      </RowGroup>
      <Footnote
        icon="lock-closed-outline"
        message={t(user ? 'settings.sharing.promise' : 'settings.sharing.demoNote')}
      />
    </Section>
  );
}

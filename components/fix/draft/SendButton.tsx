import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSheetAction } from '@/components/ui/useSheetAction';
import type { FixPayload } from '@/domain/fix/payload';
import type { Company } from '@/domain/inbox/companies';
import type { RequestSending } from '@/hooks/fix/useRequestSending';
import { useIsOnline } from '@/hooks/useIsOnline';

interface SendButtonProps {
  company: Company;
  payload: FixPayload;
  isReplyAllowed: boolean;
  sending: RequestSending;
}

/** Asks before sending to a company that cannot reply. */
export function SendButton({ company, payload, isReplyAllowed, sending }: SendButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isAsking, setIsAsking] = useState(false);
  const closeSheet = (): void => setIsAsking(false);
  const { closeThen, runPendingAction } = useSheetAction(closeSheet);
  const sendRequest = (allowsReplies: boolean): void => sending.send({ company, payload, allowsReplies });

  return (
    <>
      {!isOnline && <Notice icon="cloud-offline-outline" message={t('fix.sharing.offline')} />}
      {isOnline && sending.errorMessage && <Notice tone="danger" message={sending.errorMessage} />}
      <Button
        label={t('fix.sharing.send', { count: payload.rooms.length })}
        isDisabled={!isOnline}
        isLoading={sending.isSending}
        onPress={() => (isReplyAllowed ? sendRequest(false) : setIsAsking(true))}
      />
      <Sheet
        isOpen={isAsking}
        onClose={closeSheet}
        onClosed={runPendingAction}
        title={t('fix.sharing.noReplyTitle', { company: company.name })}
      >
        <Text color="secondary" className="mb-1">
          {t('fix.sharing.noReplyMessage')}
        </Text>
        <Button label={t('fix.sharing.allowAndSend')} onPress={() => closeThen(() => sendRequest(true))} />
        <Button
          variant="secondary"
          label={t('fix.sharing.sendWithoutReplies')}
          onPress={() => closeThen(() => sendRequest(false))}
        />
        <Button variant="plain" label={t('common.goBack')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

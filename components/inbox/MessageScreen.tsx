import { format } from 'date-fns/format';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/fix/AppointmentCard';
import { Screen } from '@/components/layout/Screen';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCompanyLookup } from '@/hooks/inbox/useCompanies';
import { useMarkAsRead } from '@/hooks/inbox/useMarkAsRead';
import { useSenderControl } from '@/hooks/inbox/useSenderControl';
import { useVisibleMessages } from '@/hooks/inbox/useVisibleMessages';
import { useHomeDatabase } from '@/hooks/records';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/hooks/useFormExit';
import { showToast } from '@/stores/toastStore';
import type { InboxMessage } from '@/types/records';

import { BlockSheet } from './BlockSheet';
import { CompanyHeader } from './CompanyHeader';

function MessageDetail({ message }: { message: InboxMessage }): ReactElement {
  const { t } = useTranslation();
  const { repositories } = useHomeDatabase();
  const company = useCompanyLookup()(message.companyId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const markAsUnread = useAction(() => repositories.inboxMessage.update(message.id, { read: false }), {
    onSuccess: goBack,
  });
  const senderControl = useSenderControl(() => {
    goBack();
    showToast({ message: t('inbox.block.done', { company: company.name }) });
  });

  return (
    <Screen
      title={t('inbox.message.title')}
      headerAction={
        <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={() => setIsMenuOpen(true)} />
      }
      footer={
        message.fixRequestId && (
          <Button label={t('inbox.message.openRequest')} onPress={() => router.push(`/fix/${message.fixRequestId}`)} />
        )
      }
    >
      <Text role="heading" variant="title">
        {message.subject}
      </Text>
      <CompanyHeader company={company} />
      <Card>
        <Text variant="caption" color="muted">
          {format(new Date(message.receivedAt), 'EEEE d MMMM yyyy, HH:mm')}
        </Text>
        <Text selectable>{message.body}</Text>
      </Card>
      {message.scheduledAt && <AppointmentCard label={t('fix.detail.proposedDate')} instant={message.scheduledAt} />}
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={company.name}
        actions={[
          { label: t('inbox.message.markUnread'), icon: 'mail-unread-outline', onPress: () => markAsUnread.run() },
          {
            label: t('inbox.message.block'),
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => senderControl.setAllowed(company, false),
          },
        ]}
      />
      <BlockSheet control={senderControl} />
    </Screen>
  );
}

export function MessageScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { messages, isPending, isError, refetch } = useVisibleMessages({ id });
  useMarkAsRead(messages);

  if (messages[0]) return <MessageDetail message={messages[0]} />;
  return (
    <Screen title={t('inbox.message.title')}>
      {isPending && <Skeleton rowCount={2} />}
      {isError && <ErrorState onRetry={refetch} />}
      {!isPending && !isError && (
        <EmptyState
          icon="eye-off-outline"
          title={t('inbox.message.missingTitle')}
          message={t('inbox.message.missingMessage')}
          action={{ label: t('common.goBack'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}

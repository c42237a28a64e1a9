import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AppointmentCard } from '@/components/fix/AppointmentCard';
import { PageTitle } from '@/components/layout/PageTitle';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { getDescriptionAfterTitle, getRequestTitle } from '@/domain/fix/describe';
import { getProposedDate } from '@/domain/fix/proposal';
import { isFinished } from '@/domain/fix/status';
import { useCompanyAccess } from '@/hooks/fix/useCompanyAccess';
import { useCompanyLookup } from '@/hooks/inbox/useCompanies';
import { useMarkAsRead } from '@/hooks/inbox/useMarkAsRead';
import { useVisibleMessages } from '@/hooks/inbox/useVisibleMessages';
import { useSyncRefresh } from '@/hooks/sync';
import { useRoomName } from '@/hooks/useRoomName';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import type { FixRequest } from '@/types/records';

import { RepliesSection } from './RepliesSection';
import { SharedSection } from './SharedSection';
import { StatusActions } from './StatusActions';
import { StatusTrack } from './StatusTrack';

/** "See exactly what was sent" has the whole text. */
const MAX_DETAIL_LINE_COUNT = 5;

function SentRequest({ request, companyId }: { request: FixRequest; companyId: string }): ReactElement {
  const { t } = useTranslation();
  const company = useCompanyLookup()(companyId);
  const roomName = useRoomName()(request.roomId);
  const access = useCompanyAccess(request, companyId);
  const { isRefreshing, refresh } = useSyncRefresh();
  const { messages: replies } = useVisibleMessages({ fixRequestId: request.id });
  useMarkAsRead(replies);

  const { status, scheduledAt, sentPayload } = request;
  const details = getDescriptionAfterTitle(request);
  const proposedDate = status === 'answered' ? getProposedDate(replies, new Date()) : null;

  return (
    <Screen
      title={t('fix.detail.title')}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      footer={
        !isFinished(status) && (
          <StatusActions
            request={request}
            companyName={company.name}
            hasAccess={access === 'open'}
            proposedDate={proposedDate}
          />
        )
      }
    >
      <PageTitle title={getRequestTitle(request)} subtitle={`${company.name} · ${roomName}`} />
      {details !== '' && (
        <Text color="secondary" numberOfLines={MAX_DETAIL_LINE_COUNT}>
          {details}
        </Text>
      )}
      <StatusTrack status={status} />
      {proposedDate && <AppointmentCard label={t('fix.detail.proposedDate')} instant={proposedDate} />}
      {scheduledAt && (
        <AppointmentCard
          label={t('fix.detail.appointment')}
          instant={scheduledAt}
          hint={status === 'scheduled' ? t('fix.detail.appointmentHint') : undefined}
        />
      )}
      <RepliesSection replies={replies} company={company} canReply={access === 'open'} />
      {sentPayload && (
        <SharedSection request={request} payload={sentPayload} companyName={company.name} access={access} />
      )}
    </Screen>
  );
}

export function RequestScreen(): ReactElement {
  return (
    <RecordScreen query={useRouteRecord('fixRequest')}>
      {(request) =>
        request.status === 'draft' || request.companyId === null ? (
          <Redirect href={`/fix/new?draftId=${request.id}`} />
        ) : (
          <SentRequest request={request} companyId={request.companyId} />
        )
      }
    </RecordScreen>
  );
}

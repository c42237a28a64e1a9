import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Tag } from '@/components/ui/Tag';
import { formatAppointment, getRequestTitle } from '@/domain/fix/describe';
import type { FixStatus } from '@/domain/fix/status';
import { useCompanyLookup } from '@/hooks/inbox/useCompanies';
import { useRecords } from '@/hooks/records';
import { useSyncRefresh } from '@/hooks/sync';
import { useHome } from '@/hooks/useHome';
import { useRoomName } from '@/hooks/useRoomName';
import type { FixRequest } from '@/types/records';

import { CATEGORY_APPEARANCE, STATUS_TONES } from './appearance';

const GROUPS: { name: 'open' | 'drafts' | 'finished'; statuses: FixStatus[] }[] = [
  { name: 'open', statuses: ['sent', 'answered', 'scheduled'] },
  { name: 'drafts', statuses: ['draft'] },
  { name: 'finished', statuses: ['closed', 'cancelled'] },
];

function RequestRow({ request, companyName }: { request: FixRequest; companyName: string | null }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useHome();
  const roomName = useRoomName()(request.roomId);
  const { id, status, scheduledAt } = request;
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[request.category ?? 'other']}
      title={getRequestTitle(request)}
      subtitle={
        status === 'scheduled' && scheduledAt ? formatAppointment(scheduledAt, timeZone) : (companyName ?? roomName)
      }
      tag={<Tag label={t(`fix.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      trailing={<PendingIcon recordId={id} />}
      onPress={() => router.push(status === 'draft' ? `/fix/new?draftId=${id}` : `/fix/${id}`)}
    />
  );
}

export function FixListScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: requests, isPending, isError, refetch } = useRecords('fixRequest', { order: 'desc' });
  const getCompany = useCompanyLookup();
  const { isRefreshing, refresh } = useSyncRefresh();
  const groups = GROUPS.map(({ name, statuses }) => ({
    name,
    requests: requests?.filter((request) => statuses.includes(request.status)) ?? [],
  })).filter((group) => group.requests.length > 0);

  return (
    <Screen
      title={t('fix.title')}
      refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      footer={<Button icon="add" label={t('fix.newRequest')} onPress={() => router.push('/fix/new')} />}
    >
      {isPending && <Skeleton rowCount={3} />}
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {requests?.length === 0 && (
        <EmptyState icon="build-outline" title={t('fix.list.emptyTitle')} message={t('fix.list.emptyMessage')} />
      )}
      {groups.map((group) => (
        <Section key={group.name} title={t(`fix.list.${group.name}`)}>
          <RowGroup>
            {group.requests.map((request) => (
              <RequestRow
                key={request.id}
                request={request}
                companyName={request.companyId && getCompany(request.companyId).name}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {groups.length > 0 && <Footnote icon="lock-closed-outline" message={t('fix.list.promise')} />}
    </Screen>
  );
}

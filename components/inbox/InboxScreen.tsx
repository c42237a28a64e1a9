import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabScreen } from '@/components/layout/TabScreen';
import { RowGroupItem } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes } from '@/config/theme';
import { useAllowedCompanyIds } from '@/hooks/inbox/useAllowedCompanyIds';
import { useCompanyLookup } from '@/hooks/inbox/useCompanies';
import { useVisibleMessages } from '@/hooks/inbox/useVisibleMessages';
import { useSyncRefresh } from '@/hooks/sync';
import { useIsOnline } from '@/hooks/useIsOnline';

import { MessageRow } from './MessageRow';

function openSenders(): void {
  router.push('/senders');
}

function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const hasSenders = useAllowedCompanyIds().size > 0;
  return (
    <EmptyState
      icon="mail-open-outline"
      title={t('inbox.empty.title')}
      message={t(hasSenders ? 'inbox.empty.withSenders' : 'inbox.empty.noSenders')}
      action={{ label: t('inbox.empty.action'), onPress: openSenders }}
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { messages, isPending, isError, refetch } = useVisibleMessages();
  const getCompany = useCompanyLookup();
  const { isRefreshing, refresh } = useSyncRefresh();
  const isOnline = useIsOnline();

  function renderPlaceholder(): ReactElement {
    if (isError) return <ErrorState onRetry={refetch} />;
    return isPending ? <Skeleton rowCount={3} /> : <EmptyInbox />;
  }

  return (
    <TabScreen
      title={t('inbox.title')}
      isScrollable={false}
      action={<Chip icon="shield-checkmark-outline" label={t('inbox.senders.button')} onPress={openSenders} />}
    >
      {!isOnline && (
        <View className="px-page pb-3">
          <Notice icon="cloud-offline-outline" message={t('inbox.offline')} />
        </View>
      )}
      <FlashList
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === messages.length - 1}>
            <MessageRow message={item} company={getCompany(item.companyId)} />
          </RowGroupItem>
        )}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          messages.length > 0 ? (
            <View className="pt-4">
              <Footnote icon="lock-closed-outline" message={t('inbox.promise')} />
            </View>
          ) : null
        }
        contentContainerStyle={{ paddingHorizontal: sizes.page, paddingBottom: sizes.page }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refresh}
      />
    </TabScreen>
  );
}

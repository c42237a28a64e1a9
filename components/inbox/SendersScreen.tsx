import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { RowGroupItem } from '@/components/ui/Card';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/config/theme';
import { describeCompany, searchCompanies } from '@/domain/inbox/companies';
import { useAllowedCompanyIds } from '@/hooks/inbox/useAllowedCompanyIds';
import { useCompanies } from '@/hooks/inbox/useCompanies';
import { useSenderControl } from '@/hooks/inbox/useSenderControl';
import { useIsOnline } from '@/hooks/useIsOnline';

import { BlockSheet } from './BlockSheet';
import { CompanyAvatar } from './CompanyAvatar';

export function SendersScreen(): ReactElement {
  const { t } = useTranslation();
  const bottomPadding = useBottomPadding();
  const isOnline = useIsOnline();
  const { companies, isUnavailable, refetch } = useCompanies();
  const allowedCompanyIds = useAllowedCompanyIds();
  const senderControl = useSenderControl();
  const [search, setSearch] = useState('');
  const matches = searchCompanies(companies ?? [], search);

  function renderPlaceholder(): ReactElement {
    if (isUnavailable) return <ErrorState message={t('inbox.senders.loadFailed')} onRetry={() => void refetch()} />;
    if (!companies) return <Skeleton rowCount={5} />;
    if (companies.length === 0) {
      return (
        <EmptyState
          icon="business-outline"
          title={t('inbox.senders.emptyTitle')}
          message={t('inbox.senders.emptyMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="search-outline"
        title={t('inbox.senders.noMatchesTitle')}
        message={t('inbox.senders.noMatchesMessage')}
        action={{ label: t('inbox.senders.showAll'), onPress: () => setSearch('') }}
      />
    );
  }

  return (
    <Screen title={t('inbox.senders.title')} isScrollable={false}>
      <View className="px-page pb-3">
        <SearchField label={t('inbox.senders.search')} value={search} onChangeText={setSearch} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(company) => company.id}
        renderItem={({ item: company, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <SwitchRow
              leading={<CompanyAvatar company={company} />}
              title={company.name}
              subtitle={describeCompany(company)}
              isOn={allowedCompanyIds.has(company.id)}
              onChange={(isAllowed) => senderControl.setAllowed(company, isAllowed)}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <Text color="muted" className="px-1">
              {t('inbox.senders.introduction')}
            </Text>
            {!isOnline && <Notice icon="cloud-offline-outline" message={t('inbox.senders.offline')} />}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={{ paddingHorizontal: sizes.page, paddingBottom: bottomPadding + sizes.page }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <BlockSheet control={senderControl} />
    </Screen>
  );
}

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, RowGroupItem } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { Section, SectionHeader } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes } from '@/config/theme';
import { useRecords } from '@/hooks/records';
import { useSyncRefresh } from '@/hooks/sync';
import { usePagedRecords } from '@/hooks/usePagedRecords';
import { useRoomName } from '@/hooks/useRoomName';
import type { Appliance, HomeDocument } from '@/types/records';

import { ApplianceRow } from './ApplianceRow';
import { DocumentRow } from './DocumentRow';
import { RoomPhotos } from './RoomPhotos';

const COLLAPSED_APPLIANCE_COUNT = 3;

function AppliancesSection({ appliances }: { appliances: Appliance[] }): ReactElement {
  const { t } = useTranslation();
  const getRoomName = useRoomName();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = {
    label: isExpanded ? t('homeFile.showFewer') : t('homeFile.showAll', { count: appliances.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('homeFile.appliances')}
      action={appliances.length > COLLAPSED_APPLIANCE_COUNT ? toggle : undefined}
    >
      <RowGroup>
        {appliances.slice(0, isExpanded ? undefined : COLLAPSED_APPLIANCE_COUNT).map((appliance) => (
          <ApplianceRow key={appliance.id} appliance={appliance} roomName={getRoomName(appliance.roomId)} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface HomeFileListProps {
  /** Null is "Whole home", and undefined is every room. */
  roomId: string | null | undefined;
  search: string;
  emptyState: ReactElement;
}

export function HomeFileList({ roomId, search, emptyState }: HomeFileListProps): ReactElement {
  const { t } = useTranslation();
  const getRoomName = useRoomName();
  const { isRefreshing, refresh } = useSyncRefresh();
  const applianceQuery = useRecords('appliance', { roomId, search }, { keepsPreviousData: true });
  const { records: documents, isError, loadMore, retry } = usePagedRecords('document', { roomId, search });
  const appliances = applianceQuery.data;

  const listRef = useRef<FlashListRef<HomeDocument>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [roomId, search]);

  if (isError) return <ErrorState onRetry={retry} />;
  if (applianceQuery.isError) return <ErrorState onRetry={() => void applianceQuery.refetch()} />;
  if (!documents || !appliances) {
    return (
      <View style={styles.content}>
        <Skeleton />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={documents}
      keyExtractor={(document) => document.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === documents.length - 1}>
          <DocumentRow document={item} roomName={getRoomName(item.roomId)} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <View className="gap-4 pb-2">
          {roomId && search === '' ? <RoomPhotos key={roomId} roomId={roomId} /> : null}
          {appliances.length > 0 && <AppliancesSection appliances={appliances} />}
          {documents.length > 0 && <SectionHeader title={t('homeFile.documents')} />}
        </View>
      }
      ListEmptyComponent={appliances.length === 0 ? emptyState : null}
      contentContainerStyle={styles.content}
      // A new document belongs at the top, in view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 14, paddingHorizontal: sizes.page, paddingBottom: sizes.page },
});

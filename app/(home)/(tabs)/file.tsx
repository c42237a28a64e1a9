import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HomeFileAddButton } from '@/components/homeFile/HomeFileAddButton';
import { HomeFileEmptyState } from '@/components/homeFile/HomeFileEmptyState';
import { HomeFileList } from '@/components/homeFile/HomeFileList';
import { RoomFilterChips } from '@/components/homeFile/RoomFilterChips';
import { TabScreen } from '@/components/layout/TabScreen';
import { SearchField } from '@/components/ui/SearchField';
import { useRoomFilter } from '@/hooks/homeFile/useRoomFilter';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 120;

export default function HomeFileRoute(): ReactElement {
  const { t } = useTranslation();
  const [roomId, setRoomId] = useRoomFilter();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);

  return (
    <TabScreen title={t('homeFile.title')} action={<HomeFileAddButton roomId={roomId} />} isScrollable={false}>
      <View className="gap-2 px-page">
        <SearchField label={t('homeFile.search')} value={searchText} onChangeText={setSearchText} />
        <RoomFilterChips value={roomId} onChange={setRoomId} />
      </View>
      <HomeFileList
        roomId={roomId}
        search={search}
        emptyState={
          <HomeFileEmptyState roomId={roomId} search={search} onSearchAllRooms={() => setRoomId(undefined)} />
        }
      />
    </TabScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomFilterChips } from '@/components/homeFile/RoomFilterChips';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EVENT_TYPES } from '@/domain/events/timeline';
import type { TimelineFilter } from '@/hooks/timeline/useTimeline';

import { EVENT_APPEARANCE } from './eventAppearance';

interface TimelineFiltersProps {
  filter: TimelineFilter;
  onChange: (filter: TimelineFilter) => void;
}

export function TimelineFilters({ filter, onChange }: TimelineFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-0.5 px-page pb-1">
      <RoomFilterChips value={filter.roomId} onChange={(roomId) => onChange({ ...filter, roomId })} />
      <View role="radiogroup" aria-label={t('timeline.typeFilter')}>
        <ChipRow>
          <Chip
            label={t('timeline.allTypes')}
            isSelected={!filter.type}
            onPress={() => onChange({ ...filter, type: undefined })}
          />
          {EVENT_TYPES.map((type) => (
            <Chip
              key={type}
              label={t(`timeline.filters.${type}`)}
              icon={EVENT_APPEARANCE[type].icon}
              isSelected={filter.type === type}
              onPress={() => onChange({ ...filter, type })}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useRooms } from '@/hooks/useHome';

interface RoomFilterChipsProps {
  /** Null is "Whole home", and undefined is every room. */
  value: string | null | undefined;
  onChange: (roomId: string | null | undefined) => void;
}

export function RoomFilterChips({ value, onChange }: RoomFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const options = [
    { id: undefined, name: t('homeFile.allRooms') },
    { id: null, name: t('common.wholeHome') },
    ...rooms,
  ];
  return (
    <View role="radiogroup" aria-label={t('common.room')}>
      <ChipRow>
        {options.map(({ id, name }) => (
          <Chip key={String(id)} label={name} isSelected={id === value} onPress={() => onChange(id)} />
        ))}
      </ChipRow>
    </View>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomThumbnail } from '@/components/rooms/RoomRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { ListRow } from '@/components/ui/ListRow';
import { getFloorName } from '@/domain/rooms/floors';
import { useRooms } from '@/hooks/useHome';

import { StepScreen, type StepExits } from './StepScreen';

interface LocationStepProps {
  roomId: string | null;
  onSelect: (roomId: string | null) => void;
  onContinue: () => void;
  exits: StepExits;
}

export function LocationStep({ roomId, onSelect, onContinue, exits }: LocationStepProps): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  return (
    <StepScreen
      step="location"
      message={t('fix.location.message')}
      exits={exits}
      footer={<Button label={t('fix.draft.continue')} onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label={t('fix.location.title')}>
        <RowGroup>
          <CheckRow
            role="radio"
            icon="home-outline"
            title={t('fix.wholeHome')}
            isChecked={!rooms.some((room) => room.id === roomId)}
            onChange={() => onSelect(null)}
          />
          {rooms.map((room) => (
            <CheckRow
              key={room.id}
              role="radio"
              leading={<RoomThumbnail room={room} />}
              title={room.name}
              subtitle={getFloorName(room.floor)}
              isChecked={room.id === roomId}
              onChange={() => onSelect(room.id)}
            />
          ))}
        </RowGroup>
      </View>
      <RowGroup>
        <ListRow
          icon="add"
          title={t('rooms.add.title')}
          titleColor="primary"
          hasChevron={false}
          onPress={() => router.push('/rooms/new')}
        />
      </RowGroup>
    </StepScreen>
  );
}

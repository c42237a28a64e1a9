import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui/SelectField';
import { getFloorName } from '@/domain/rooms/floors';
import { useRooms } from '@/hooks/useHome';

interface RoomFieldProps {
  /** Null, or the id of a deleted room, is "Whole home". */
  value: string | null;
  onChange: (roomId: string | null) => void;
}

export function RoomField({ value, onChange }: RoomFieldProps): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const hasSeveralFloors = rooms.some((room) => room.floor > 0);
  return (
    <SelectField
      label={t('common.room')}
      options={[
        { value: null, label: t('common.wholeHome') },
        ...rooms.map((room) => ({
          value: room.id,
          label: room.name,
          description: hasSeveralFloors ? getFloorName(room.floor) : undefined,
        })),
      ]}
      value={rooms.some((room) => room.id === value) ? value : null}
      onChange={onChange}
    />
  );
}

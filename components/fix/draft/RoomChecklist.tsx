import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatSharedDimensions } from '@/domain/fix/describe';
import { setRoomShared } from '@/domain/fix/draft';
import type { PayloadSources } from '@/domain/fix/payload';

import type { StepProps } from './StepScreen';

/** A longer list would push the switches and the preview below the Send button. */
const COLLAPSED_ROOM_COUNT = 3;

export function RoomChecklist({
  draft,
  onChange,
  sources,
}: Pick<StepProps, 'draft' | 'onChange'> & { sources: PayloadSources }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (sources.rooms.length === 0) return <Notice message={t('fix.sharing.noRooms')} />;

  // The room with the problem is the likeliest choice, so it comes first. It is not ticked.
  const rooms = [...sources.rooms].sort((a, b) => Number(b.id === draft.roomId) - Number(a.id === draft.roomId));
  const laterRooms = rooms.slice(COLLAPSED_ROOM_COUNT);
  const isCollapsed =
    !isExpanded && laterRooms.length > 1 && !laterRooms.some((room) => draft.sharedRoomIds.includes(room.id));

  function changeRoom(roomId: string, isShared: boolean): void {
    // Unticking the last of the later rooms must not collapse the list.
    if (!isCollapsed) setIsExpanded(true);
    onChange((current) => setRoomShared(current, roomId, isShared));
  }

  return (
    <RowGroup>
      {(isCollapsed ? rooms.slice(0, COLLAPSED_ROOM_COUNT) : rooms).map((room) => {
        const photoCount = sources.roomPhotos.filter((photo) => photo.roomId === room.id).length;
        const details = [
          formatSharedDimensions(room),
          photoCount > 0 && t('fix.sharing.photoCount', { count: photoCount }),
        ];
        return (
          <CheckRow
            key={room.id}
            title={room.name}
            subtitle={details.filter(Boolean).join(' · ')}
            isChecked={draft.sharedRoomIds.includes(room.id)}
            onChange={(isShared) => changeRoom(room.id, isShared)}
          />
        );
      })}
      {isCollapsed && (
        <ListRow
          title={t('fix.sharing.moreRooms', { count: laterRooms.length })}
          titleColor="primary"
          trailing={<Icon name="chevron-down" size={18} color="primary" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

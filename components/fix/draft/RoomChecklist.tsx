import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { formatSharedDimensions } from '@/domain/fix/describe';
import { setRoomShared } from '@/domain/fix/draft';
import type { PayloadSources } from '@/domain/fix/payload';

import type { StepProps } from './StepScreen';

export function RoomChecklist({
  draft,
  onChange,
  sources,
}: Pick<StepProps, 'draft' | 'onChange'> & { sources: PayloadSources }): ReactElement {
  const { t } = useTranslation();
  if (sources.rooms.length === 0) return <Notice message={t('fix.sharing.noRooms')} />;

  // The room with the problem is the likeliest choice, so it comes first. It is not ticked.
  const rooms = [...sources.rooms].sort((a, b) => Number(b.id === draft.roomId) - Number(a.id === draft.roomId));
  return (
    <RowGroup>
      {rooms.map((room) => {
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
            onChange={(isShared) => onChange((current) => setRoomShared(current, room.id, isShared))}
          />
        );
      })}
    </RowGroup>
  );
}

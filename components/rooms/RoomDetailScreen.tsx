import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/layout/Panel';
import { SceneScreen, type SceneFrame } from '@/components/layout/SceneScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { HomeScene } from '@/components/scene/HomeScene';
import { SceneCover } from '@/components/scene/SceneCover';
import { useRecords } from '@/hooks/records';
import { useRooms } from '@/hooks/useHome';
import type { Room } from '@/types/records';

import { RoomMenu } from './RoomMenu';
import { RoomSummary } from './RoomSummary';

const HALF_FRACTION = 0.52;
/** The room may extend this far between the header's two buttons. */
const HEADER_OVERLAP = 16;

function getPanelHeights({ height, headerHeight }: SceneFrame): { half: number; raised: number } {
  return { half: height * HALF_FRACTION, raised: height - headerHeight };
}

export function RoomDetailScreen({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const [position, setPosition] = useState<'half' | 'raised'>('half');
  const furniture = useRecords('furnitureItem', { roomId: room.id }).data;
  const fixtures = useRecords('fixture', { roomId: room.id }).data;
  const sceneRooms = useMemo(() => [room], [room]);
  const neighbors = useMemo(
    () => rooms.filter((other) => other.floor === room.floor && other.id !== room.id),
    [rooms, room],
  );
  return (
    <SceneScreen
      header={<ScreenHeader headerAction={<RoomMenu room={room} />} />}
      renderScene={(frame) =>
        furniture && (
          <>
            <HomeScene
              rooms={sceneRooms}
              neighborRooms={neighbors}
              furniture={furniture}
              fixtures={fixtures}
              insets={{ top: frame.headerHeight - HEADER_OVERLAP, bottom: getPanelHeights(frame).half }}
              labels="measurements"
              accessibilityLabel={t('home.sceneLabel', { name: room.name })}
            />
            <SceneCover isVisible={position === 'raised'} />
          </>
        )
      }
      renderOverlay={(frame) => (
        <Panel heights={getPanelHeights(frame)} position={position} onPositionChange={setPosition}>
          <RoomSummary room={room} furniture={furniture ?? []} />
        </Panel>
      )}
    />
  );
}

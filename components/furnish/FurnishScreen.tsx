import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { RecordScreen } from '@/components/layout/RecordScreen';
import { SceneScreen, type SceneFrame } from '@/components/layout/SceneScreen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { NoRoomsScreen } from '@/components/scene/NoRoomsScreen';
import { SceneCover } from '@/components/scene/SceneCover';
import { IconButton } from '@/components/ui/IconButton';
import { keepItemInRoom } from '@/domain/furniture/placement';
import type { Point } from '@/domain/geometry';
import { getNearestRoomAxis } from '@/domain/scene/camera';
import type { SceneItem } from '@/domain/scene/types';
import { useFurnishEditor } from '@/hooks/furnish/useFurnishEditor';
import { useRecords } from '@/hooks/records';
import { useCameraController } from '@/hooks/scene/useCameraController';
import { useRoomChoice, type RoomChoice } from '@/hooks/scene/useRoomChoice';

import { FurnishPanel, type PanelPosition } from './FurnishPanel';
import { FurnishScene } from './FurnishScene';
import { RoomChips } from './RoomChips';

const PANEL_CONTENT_HEIGHT = 216;
const MAXIMUM_PANEL_FRACTION = 0.37;
const MOVE_STEP_M = 0.1;

function FurnishWorkspace({
  choice,
  furniture,
}: {
  choice: RoomChoice;
  furniture: readonly SceneItem[];
}): ReactElement {
  const { t } = useTranslation();
  const { room, floorRooms } = choice;
  const { fontScale } = useWindowDimensions();
  const bottomPadding = useBottomPadding();
  const camera = useCameraController();
  const editor = useFurnishEditor(choice);
  const [position, setPosition] = useState<PanelPosition>('lowered');
  const fixtures = useRecords('fixture').data;
  const items = useMemo(
    () => furniture.filter(({ roomId }) => roomId === room.id).map((item) => keepItemInRoom(item, room) ?? item),
    [furniture, room],
  );
  const selectedItem = items.find(({ id }) => id === editor.selectedItemId);

  // The height does not depend on the panel's content, so that selecting an item does not move the camera.
  function getPanelHeight({ height }: SceneFrame): number {
    return Math.min(PANEL_CONTENT_HEIGHT * Math.max(1, fontScale) + bottomPadding, height * MAXIMUM_PANEL_FRACTION);
  }

  function moveItem(item: SceneItem, screenDirection: Point): void {
    const view = camera.getView();
    const axis = view ? getNearestRoomAxis(screenDirection, view.pose, room.rotationDeg) : screenDirection;
    editor.edit(item.id, { type: 'move', offset: { x: axis.x * MOVE_STEP_M, y: axis.y * MOVE_STEP_M } });
  }

  function selectRoom(roomId: string): void {
    editor.select(null);
    choice.selectRoom(roomId);
  }

  return (
    <SceneScreen
      header={
        <>
          <ScreenHeader
            title={t('furnish.title')}
            headerAction={
              <IconButton
                icon="arrow-undo-outline"
                label={t('furnish.undoLast')}
                isDisabled={!editor.canUndo}
                onPress={editor.undo}
              />
            }
          />
          <RoomChips {...choice} selectRoom={selectRoom} />
        </>
      }
      renderScene={(frame) => (
        <>
          <FurnishScene
            room={room}
            neighborRooms={floorRooms}
            furniture={items}
            fixtures={fixtures}
            selectedItem={selectedItem}
            camera={camera}
            editor={editor}
            insets={{ top: frame.headerHeight, bottom: getPanelHeight(frame) }}
            accessibilityLabel={t('furnish.sceneLabel', { room: room.name })}
          />
          <SceneCover isVisible={position === 'raised'} />
        </>
      )}
      renderOverlay={(frame) => (
        <FurnishPanel
          heights={{ lowered: getPanelHeight(frame), raised: frame.height - frame.headerHeight }}
          position={position}
          onPositionChange={setPosition}
          editor={editor}
          items={items}
          selectedItem={selectedItem}
          onMove={moveItem}
        />
      )}
    />
  );
}

export function FurnishScreen({ initialRoomId }: { initialRoomId?: string }): ReactElement {
  const { t } = useTranslation();
  const choice = useRoomChoice(initialRoomId);
  const furnitureQuery = useRecords('furnitureItem');
  if (!choice) return <NoRoomsScreen title={t('furnish.title')} icon="bed-outline" message={t('furnish.noRooms')} />;
  return (
    <RecordScreen query={furnitureQuery}>
      {(furniture) => <FurnishWorkspace choice={choice} furniture={furniture} />}
    </RecordScreen>
  );
}

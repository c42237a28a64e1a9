import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/components/layout/Panel';
import { SceneScreen, type SceneFrame } from '@/components/layout/SceneScreen';
import { HomeScene } from '@/components/scene/HomeScene';
import { SceneCover } from '@/components/scene/SceneCover';
import { getFloorName, listFloors } from '@/domain/rooms/floors';
import { useRecords } from '@/hooks/records';
import { useHome, useRooms } from '@/hooks/useHome';
import { useIsOnline } from '@/hooks/useIsOnline';
import { setPanelPosition, usePanelStore, type PanelPosition } from '@/stores/panelStore';
import { useSceneStore } from '@/stores/sceneStore';

import { EmptyFloor } from './EmptyFloor';
import { FLOOR_CONTROLS_HEIGHT, FloorControls } from './FloorControls';
import { HomeHeader } from './HomeHeader';
import { useKeyboardOverlap, useTabBarHeight } from './tabBarMetrics';

const LOWERED_CONTENT_HEIGHT = 250;
const OFFLINE_NOTICE_HEIGHT = 24;
const MAX_LOWERED_FRACTION = 0.43;
const HALF_FRACTION = 0.54;

function getPanelHeights(
  { height, headerHeight }: SceneFrame,
  tabBarHeight: number,
  isOnline: boolean,
): Record<PanelPosition, number> {
  const noticeHeight = isOnline ? 0 : OFFLINE_NOTICE_HEIGHT;
  return {
    lowered: Math.min(LOWERED_CONTENT_HEIGHT + tabBarHeight, height * MAX_LOWERED_FRACTION) + noticeHeight,
    half: height * HALF_FRACTION,
    raised: height - headerHeight,
  };
}

/** The 3D view of the selected floor, with the tabs in a panel over it. */
export function HomeShell({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const floors = listFloors(useHome(), rooms);
  const floor = useSceneStore((state) => Math.min(state.selectedFloor, floors.length - 1));
  const cameraTarget = useSceneStore((state) => state.cameraTarget);
  const position = usePanelStore((state) => state.position);
  const furniture = useRecords('furnitureItem').data;
  const fixtures = useRecords('fixture').data;
  const floorRooms = useMemo(() => rooms.filter((room) => room.floor === floor), [rooms, floor]);
  const tabBarHeight = useTabBarHeight();
  const isOnline = useIsOnline();
  const keyboardOverlap = useKeyboardOverlap();
  const isRaised = position === 'raised';
  const focusedRoom = floorRooms.find((room) => room.id === cameraTarget?.roomId);

  function renderScene(frame: SceneFrame): ReactNode {
    // A raised panel hides the scene, so the camera keeps its framing.
    const panelHeight = getPanelHeights(frame, tabBarHeight, isOnline)[isRaised ? 'lowered' : position];
    const controlsHeight = floors.length > 1 && !focusedRoom ? FLOOR_CONTROLS_HEIGHT : 0;
    const insets = { top: frame.headerHeight, bottom: panelHeight + controlsHeight };
    if (floorRooms.length === 0) return !isRaised && <EmptyFloor insets={insets} hasOtherRooms={rooms.length > 0} />;
    if (!furniture || !fixtures) return null;
    return (
      <>
        <HomeScene
          rooms={floorRooms}
          furniture={furniture}
          fixtures={fixtures}
          insets={insets}
          labels={isRaised ? 'none' : 'rooms'}
          focusedRoomId={focusedRoom?.id}
          pinnedFixtureId={isRaised ? null : cameraTarget?.fixtureId}
          isInteractive={!isRaised}
          onRoomPress={(roomId) => router.push(`/rooms/${roomId}`)}
          accessibilityLabel={t('home.sceneLabel', { name: getFloorName(floor) })}
        />
        <SceneCover isVisible={isRaised} />
      </>
    );
  }

  function renderOverlay(frame: SceneFrame): ReactNode {
    const heights = getPanelHeights(frame, tabBarHeight, isOnline);
    return (
      <>
        {!isRaised && (
          <FloorControls
            floors={floors}
            floor={floor}
            isRoomFocused={Boolean(focusedRoom)}
            bottom={heights[position]}
          />
        )}
        <Panel
          heights={heights}
          position={position}
          onPositionChange={setPanelPosition}
          keyboardOverlap={keyboardOverlap}
        >
          {children}
        </Panel>
      </>
    );
  }

  return (
    <SceneScreen
      header={<HomeHeader isPanelRaised={isRaised} canArrange={floorRooms.length > 0} />}
      renderScene={renderScene}
      renderOverlay={renderOverlay}
    />
  );
}

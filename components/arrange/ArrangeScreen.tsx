import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ControlPanel } from '@/components/floorPlan/ControlPanel';
import { useLayoutSize } from '@/components/floorPlan/useLayoutSize';
import { EmptyFloor } from '@/components/home/EmptyFloor';
import { Backdrop } from '@/components/layout/Backdrop';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenToastOutlet } from '@/components/layout/ScreenToastOutlet';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { pointerStyles } from '@/components/ui/styles';
import { getFloorLabel, getFloorName, listFloors } from '@/domain/rooms/floors';
import { useArrangeActions } from '@/hooks/arrange/useArrangeActions';
import { useFloorEditor } from '@/hooks/arrange/useFloorEditor';
import { useRecords } from '@/hooks/records';
import { useHome, useRooms } from '@/hooks/useHome';
import { useSceneStore } from '@/stores/sceneStore';

import { ArrangePlan, type ArrangeMode } from './ArrangePlan';
import { OpeningControls } from './OpeningControls';
import { RoomControls } from './RoomControls';

const MODES = ['rooms', 'openings'] as const;
/** In points. Below this the controls scroll, to leave the plan large enough to touch. */
const SHORT_SCREEN_HEIGHT = 700;
const NO_INSETS = { top: 0, bottom: 0 };

export function ArrangeScreen({ initialRoomId }: { initialRoomId?: string }): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const homeRooms = useRooms();
  const floors = listFloors(useHome(), homeRooms);
  const { selectedFloor, selectFloor } = useSceneStore();
  const { data: furniture = [] } = useRecords('furnitureItem');
  const [mode, setMode] = useState<ArrangeMode>('rooms');
  const [roomId, setRoomId] = useState(initialRoomId);
  const [openingId, setOpeningId] = useState<string>();
  const [isChoosingFloor, setIsChoosingFloor] = useState(false);
  const [size, handleLayout] = useLayoutSize();

  const floor = homeRooms.find(({ id }) => id === roomId)?.floor ?? Math.min(selectedFloor, floors.length - 1);
  const rooms = useMemo(() => homeRooms.filter((room) => room.floor === floor), [homeRooms, floor]);
  const guides = homeRooms.filter((room) => room.floor === floor - 1);
  const room = rooms.find(({ id }) => id === roomId) ?? rooms[0];
  const opening =
    room?.openings.find(({ id }) => id === openingId) ??
    room?.openings.find(({ kind }) => kind === 'window') ??
    room?.openings[0];
  const editor = useFloorEditor(floor);
  const actions = useArrangeActions(editor, guides);

  function changeFloor(newFloor: number): void {
    setRoomId(undefined);
    selectFloor(newFloor);
  }

  return (
    <View className="flex-1">
      <Backdrop />
      <ScreenHeader
        title={t('arrange.title')}
        headerAction={
          <IconButton
            icon="arrow-undo-outline"
            label={t('common.undo')}
            isDisabled={!editor.canUndo}
            onPress={editor.undoEdit}
          />
        }
      />
      <View className="w-full max-w-content self-center px-page pb-2">
        <ChipRow>
          {floors.length > 1 && (
            <Chip label={getFloorLabel(floor)} trailingIcon="chevron-down" onPress={() => setIsChoosingFloor(true)} />
          )}
          {rooms.map(({ id, name }) => (
            <Chip key={id} label={name} isSelected={id === room?.id} onPress={() => setRoomId(id)} />
          ))}
        </ChipRow>
      </View>
      <View className="flex-1" onLayout={handleLayout}>
        {!room && <EmptyFloor insets={NO_INSETS} hasOtherRooms={homeRooms.length > 0} />}
        {room && size && (
          <ArrangePlan
            key={floor}
            mode={mode}
            size={size}
            rooms={rooms}
            guides={guides}
            furniture={furniture}
            selectedRoom={room}
            selectedOpening={opening}
            actions={actions}
            onSelectRoom={setRoomId}
            onSelectOpening={setOpeningId}
          />
        )}
        {/* Over the plan, which must keep its size during a drag. */}
        <View className="absolute w-full" style={pointerStyles.boxNone}>
          <ScreenToastOutlet layer="scene" />
        </View>
      </View>
      {room && (
        <ControlPanel maxHeight={isShortScreen ? '34%' : undefined}>
          <View className="items-center">
            <SegmentedControl
              label={t('arrange.modeLabel')}
              options={MODES.map((value) => ({ value, label: t(`arrange.modes.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
          </View>
          {mode === 'rooms' ? (
            <RoomControls room={room} hasGuides={guides.length > 0} actions={actions} />
          ) : (
            <OpeningControls room={room} opening={opening} actions={actions} onSelect={setOpeningId} />
          )}
        </ControlPanel>
      )}
      <OptionSheet
        isOpen={isChoosingFloor}
        onClose={() => setIsChoosingFloor(false)}
        title={t('rooms.form.floor')}
        options={floors.map((value) => ({ value, label: getFloorName(value) }))}
        value={floor}
        onChange={changeFloor}
      />
    </View>
  );
}

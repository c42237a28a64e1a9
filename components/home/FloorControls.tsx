import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { pointerStyles } from '@/components/ui/styles';
import { getFloorLabel } from '@/domain/rooms/floors';
import { useSceneStore } from '@/stores/sceneStore';

export const FLOOR_CONTROLS_HEIGHT = 54;

interface FloorControlsProps {
  floors: number[];
  floor: number;
  isRoomFocused: boolean;
  /** The height of the panel under the controls. */
  bottom: number;
}

export function FloorControls({ floors, floor, isRoomFocused, bottom }: FloorControlsProps): ReactElement {
  const { t } = useTranslation();
  const selectFloor = useSceneStore((state) => state.selectFloor);
  const showWholeFloor = useSceneStore((state) => state.showWholeFloor);
  return (
    <View
      className="absolute w-full max-w-content flex-row items-start self-center px-page"
      style={[pointerStyles.boxNone, { bottom, height: FLOOR_CONTROLS_HEIGHT }]}
    >
      {isRoomFocused && (
        <IconButton icon="contract-outline" label={t('home.showWholeFloor')} onPress={showWholeFloor} />
      )}
      {!isRoomFocused && floors.length > 1 && (
        <SegmentedControl
          label={t('rooms.form.floor')}
          options={floors.map((value) => ({ value, label: getFloorLabel(value) }))}
          value={floor}
          onChange={selectFloor}
        />
      )}
    </View>
  );
}

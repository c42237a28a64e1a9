import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { pointerStyles } from '@/components/ui/styles';
import { Text } from '@/components/ui/Text';
import { getFloorName } from '@/domain/rooms/floors';
import type { RoomChoice } from '@/hooks/scene/useRoomChoice';
import { useRooms } from '@/hooks/useHome';

interface PreviewControlsProps {
  choice: RoomChoice;
  bottom: number;
  /** Null when there is nothing to compare. */
  isAfter: boolean | null;
  onAfterChange: (isAfter: boolean) => void;
}

/** The room, and Before and After, between the 3D view and the panel. */
export function PreviewControls({
  choice: { room, selectRoom },
  bottom,
  isAfter,
  onAfterChange,
}: PreviewControlsProps): ReactElement {
  const { t } = useTranslation();
  const rooms = useRooms();
  const [isChoosingRoom, setIsChoosingRoom] = useState(false);
  const viewOptions = [
    { value: false, label: t('renovate.before') },
    { value: true, label: t('renovate.after') },
  ];
  return (
    <View
      className="absolute w-full max-w-content flex-row items-center justify-between gap-2 self-center px-page"
      style={[pointerStyles.boxNone, { bottom }]}
    >
      <Pressable
        role="button"
        aria-label={`${t('common.room')}: ${room.name}`}
        onPress={() => setIsChoosingRoom(true)}
        className="min-h-target shrink flex-row items-center gap-1.5 rounded-full border border-border bg-card pl-4 pr-3 active:bg-inset"
      >
        <Text variant="emphasis" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {room.name}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Pressable>
      {isAfter !== null && (
        <SegmentedControl label={t('renovate.view')} options={viewOptions} value={isAfter} onChange={onAfterChange} />
      )}
      <OptionSheet
        isOpen={isChoosingRoom}
        onClose={() => setIsChoosingRoom(false)}
        title={t('renovate.chooseRoom')}
        options={rooms.map(({ id, name, floor }) => ({ value: id, label: name, description: getFloorName(floor) }))}
        value={room.id}
        onChange={selectRoom}
      />
    </View>
  );
}

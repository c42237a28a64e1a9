import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MOVE_BUTTONS } from '@/components/floorPlan/moveButtons';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ArrangeActions } from '@/hooks/arrange/useArrangeActions';
import type { Room } from '@/types/records';

import { ControlGroup } from './ControlGroup';

const TURN_ANGLES_DEG = [15, 90];

interface RoomControlsProps {
  room: Room;
  hasGuides: boolean;
  actions: ArrangeActions;
}

export function RoomControls({ room, hasGuides, actions }: RoomControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <ControlGroup label={t('arrange.move')}>
          {MOVE_BUTTONS.map(({ name, icon, direction }) => (
            <IconButton
              key={name}
              variant="plain"
              icon={icon}
              label={t(`arrange.moves.${name}`, { name: room.name })}
              onPress={() => actions.nudgeRoom(room.id, direction)}
            />
          ))}
        </ControlGroup>
        <ControlGroup label={t('arrange.turn')}>
          {TURN_ANGLES_DEG.map((angleDeg) => (
            <Pressable
              key={angleDeg}
              role="button"
              aria-label={t('arrange.turnBy', { name: room.name, angleDeg })}
              onPress={() => actions.turnRoom(room.id, angleDeg)}
              className="min-h-target min-w-target grow flex-row items-center justify-center gap-0.5 rounded-full active:bg-inset"
            >
              <Icon name="refresh" size={16} />
              <Text variant="emphasis">{`${angleDeg}°`}</Text>
            </Pressable>
          ))}
        </ControlGroup>
      </View>
      <Footnote icon="hand-left-outline" message={t(hasGuides ? 'arrange.roomsHintWithGuide' : 'arrange.roomsHint')} />
    </>
  );
}

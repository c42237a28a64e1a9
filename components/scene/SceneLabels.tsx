import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/config/theme';
import type { SceneLabel } from '@/domain/scene/labels';
import type { CameraController } from '@/stores/cameraController';

import { useProjectedPositions, type LabelPositions } from './useProjectedPositions';

const FIXTURE_ICONS = {
  waterMain: 'water',
  fuseBox: 'flash',
  meter: 'speedometer',
  boiler: 'flame',
  other: 'location',
} as const;
/** Extends a label of about 24 points to a 44-point target. */
const HIT_SLOP = 10;
const MAXIMUM_FONT_SCALE = 1.5;
/** A hidden label is moved out of the view, so that it keeps its measured size and receives no touch. */
const HIDDEN_POSITION = { x: -1000, y: -1000 };

interface LabelPillProps {
  label: SceneLabel;
  positions: LabelPositions;
  onLayout: (size: LayoutRectangle) => void;
  onRoomPress?: (roomId: string) => void;
}

function LabelPill({ label, positions, onLayout, onRoomPress }: LabelPillProps): ReactElement {
  const { t } = useTranslation();
  const { id, text, roomId, fixtureKind } = label;
  const positionStyle = useAnimatedStyle(() => {
    const position = positions.get()[id];
    const { x, y } = position ?? HIDDEN_POSITION;
    return { opacity: position ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  const isButton = roomId !== undefined && onRoomPress !== undefined;
  const content = (
    <>
      {fixtureKind && <Icon name={FIXTURE_ICONS[fixtureKind]} size={12} color="highlight" />}
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        variant="tag"
        color={roomId ? 'ink' : 'on-dark'}
        className="shrink"
      >
        {text}
      </Text>
    </>
  );

  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, left: 0, maxWidth: 170, pointerEvents: isButton ? 'auto' : 'none' },
        positionStyle,
      ]}
      hitSlop={HIT_SLOP}
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
    >
      {isButton ? (
        <Pressable
          role="button"
          aria-label={t('scene.openRoom', { name: text })}
          hitSlop={HIT_SLOP}
          style={shadows.floating}
          className="flex-row rounded-full bg-card px-2.5 py-[5px] active:bg-primary-tint"
          onPress={() => onRoomPress(roomId)}
        >
          {content}
        </Pressable>
      ) : (
        <View
          className={`flex-row items-center gap-1 rounded-full px-2.5 py-[5px] ${roomId ? 'bg-card' : 'bg-ink'}`}
          style={shadows.floating}
        >
          {content}
        </View>
      )}
    </Animated.View>
  );
}

interface SceneLabelsProps {
  camera: CameraController;
  /** In order of priority. */
  labels: readonly SceneLabel[];
  onRoomPress?: (roomId: string) => void;
}

export function SceneLabels({ camera, labels, onRoomPress }: SceneLabelsProps): ReactElement {
  const { positions, setLabelSize } = useProjectedPositions(camera, labels);
  return (
    <>
      {labels.map((label) => (
        <LabelPill
          key={label.id}
          label={label}
          positions={positions}
          onLayout={(size) => setLabelSize(label.id, size)}
          onRoomPress={onRoomPress}
        />
      ))}
    </>
  );
}

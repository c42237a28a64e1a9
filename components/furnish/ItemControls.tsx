import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { MOVE_BUTTONS } from '@/components/floorPlan/moveButtons';
import { useBottomPadding } from '@/components/layout/useBottomPadding';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAXIMUM_ITEM_SIZE_M, MINIMUM_ITEM_SIZE_M } from '@/domain/furniture/catalog';
import type { ItemEdit } from '@/domain/furniture/edits';
import { getFurnitureName } from '@/domain/furniture/names';
import type { Point } from '@/domain/geometry';
import { formatLength } from '@/domain/numbers';
import type { SceneItem } from '@/domain/scene/types';
import { ROTATION_STEP_DEG } from '@/stores/itemDragController';

const SIZE_STEP_M = 0.1;

interface ItemControlsProps {
  item: SceneItem;
  onEdit: (edit: ItemEdit) => void;
  onMove: (screenDirection: Point) => void;
  onTypeSize: () => void;
  onDone: () => void;
}

type SizeStepperProps = Pick<ItemControlsProps, 'item' | 'onEdit' | 'onTypeSize'> & { side: 'widthM' | 'depthM' };

function SizeStepper({ item, side, onEdit, onTypeSize }: SizeStepperProps): ReactElement {
  const { t } = useTranslation();
  const name = t(side === 'widthM' ? 'furnish.width' : 'furnish.depth');
  const size = formatLength(item[side]);
  return (
    <View className="grow flex-row items-center justify-between rounded-card border border-border bg-card">
      <IconButton
        variant="plain"
        icon="remove"
        label={t(`furnish.shrink.${side}`)}
        isDisabled={item[side] <= MINIMUM_ITEM_SIZE_M}
        onPress={() => onEdit({ type: 'stretch', side, differenceM: -SIZE_STEP_M })}
      />
      <Pressable
        role="button"
        aria-label={t('furnish.typeSize', { name, size })}
        onPress={onTypeSize}
        className="min-h-row min-w-target items-center justify-center active:opacity-60"
      >
        <Text variant="tab" color="muted">
          {name}
        </Text>
        <Text variant="row">{size}</Text>
      </Pressable>
      <IconButton
        variant="plain"
        icon="add"
        label={t(`furnish.grow.${side}`)}
        isDisabled={item[side] >= MAXIMUM_ITEM_SIZE_M}
        onPress={() => onEdit({ type: 'stretch', side, differenceM: SIZE_STEP_M })}
      />
    </View>
  );
}

export function ItemControls({ onMove, onDone, ...stepper }: ItemControlsProps): ReactElement {
  const { t } = useTranslation();
  const { item, onEdit } = stepper;
  return (
    <ScrollView contentContainerClassName="gap-3 px-page" contentContainerStyle={{ paddingBottom: useBottomPadding() }}>
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink">
          <Text role="heading" variant="heading">
            {getFurnitureName(item.kind)}
          </Text>
          <Text variant="caption" color="muted">
            {t('furnish.hint')}
          </Text>
        </View>
        <Button isCompact label={t('common.done')} onPress={onDone} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <SizeStepper side="widthM" {...stepper} />
        <SizeStepper side="depthM" {...stepper} />
      </View>
      <View className="flex-row justify-between">
        {MOVE_BUTTONS.map(({ name, icon, direction }) => (
          <IconButton key={name} icon={icon} label={t(`furnish.move.${name}`)} onPress={() => onMove(direction)} />
        ))}
        <View style={{ transform: [{ scaleX: -1 }] }}>
          <IconButton
            icon="reload"
            label={t('furnish.turnLeft')}
            onPress={() => onEdit({ type: 'rotate', degrees: -ROTATION_STEP_DEG })}
          />
        </View>
        <IconButton
          icon="reload"
          label={t('furnish.turnRight')}
          onPress={() => onEdit({ type: 'rotate', degrees: ROTATION_STEP_DEG })}
        />
      </View>
    </ScrollView>
  );
}

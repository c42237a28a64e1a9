import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanPreview } from '@/components/floorPlan/PlanPreview';
import { Screen } from '@/components/layout/Screen';
import { RoomFields } from '@/components/rooms/RoomFields';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Footnote } from '@/components/ui/Notice';
import { createRoomPlanShape } from '@/domain/arrange/planShape';
import { listFloors } from '@/domain/rooms/floors';
import { getRoomFormValues, roomFormSchema, type RoomInput } from '@/domain/rooms/roomForm';
import type { ScannedRoom } from '@/domain/scan/capture';
import { suggestRoomName } from '@/domain/scan/names';
import { alignWithRoom } from '@/domain/scan/rescan';
import { applyReview, getMeasuredInput, getReviewedArea, scaleDetectedFurniture } from '@/domain/scan/review';
import type { Walk } from '@/domain/scan/walk';
import { useHomeDatabase } from '@/hooks/records';
import { useOfferedItems } from '@/hooks/scan/useOfferedItems';
import { useAction } from '@/hooks/useAction';
import { useHome, useRooms } from '@/hooks/useHome';
import { saveRescan, saveScan, type SavedScan } from '@/services/scan/saveScan';
import { useSceneStore } from '@/stores/sceneStore';
import type { Room } from '@/types/records';

import { DetectedItemList } from './DetectedItemList';

interface ScanReviewProps {
  scanned: ScannedRoom;
  walk: Walk | null;
  rescannedRoom: Room | null;
  onRestart: () => void;
  onSaved: (saved: SavedScan) => void;
}

export function ScanReview({
  scanned: unaligned,
  walk,
  rescannedRoom,
  onRestart,
  onSaved,
}: ScanReviewProps): ReactElement {
  const { t } = useTranslation();
  const database = useHomeDatabase();
  const home = useHome();
  const rooms = useRooms();
  const { selectedFloor, selectFloor } = useSceneStore();
  const [scanned] = useState(() => (rescannedRoom ? alignWithRoom(unaligned, rescannedRoom) : unaligned));
  const measuredInput = getMeasuredInput(
    scanned,
    rescannedRoom ?? {
      name: suggestRoomName(scanned.sectionLabels, rooms),
      floor: Math.min(selectedFloor, listFloors(home, rooms).length - 1),
    },
  );
  const form = useForm({ resolver: zodResolver(roomFormSchema), defaultValues: getRoomFormValues(measuredInput) });

  const offeredItems = useOfferedItems(scanned, rescannedRoom?.id ?? null);
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([]);
  const items = offeredItems.filter((_, index) => !excludedIndexes.includes(index));

  // The plan follows the measurements as they are typed, and does not wait for a name.
  const typedInput = roomFormSchema.safeParse({ ...useWatch({ control: form.control }), name: '-' }).data;
  const previewRoom = applyReview(scanned, typedInput ?? measuredInput, database.createId);
  const previewShape = createRoomPlanShape(previewRoom, scaleDetectedFurniture(items, scanned, previewRoom));

  const save = useAction(
    (input: RoomInput) =>
      rescannedRoom
        ? saveRescan(database, { scanned, input, items }, rescannedRoom.id)
        : saveScan(database, { scanned, input, items }, walk),
    {
      onSuccess(saved) {
        selectFloor(saved.room.floor);
        onSaved(saved);
      },
    },
  );

  return (
    <Screen
      title={t('scan.review.title')}
      headerAction={<IconButton icon="refresh" label={t('scan.restart')} onPress={onRestart} />}
      footer={
        <Button
          label={t(rescannedRoom ? 'scan.review.replace' : 'scan.review.save')}
          isLoading={save.isPending}
          onPress={() => void form.handleSubmit(save.run)()}
        />
      }
    >
      <View className="gap-2">
        <View className="h-56 rounded-tile border border-border bg-card">
          <PlanPreview label={t('scan.review.plan')} shape={previewShape} />
        </View>
        <Footnote
          icon="create-outline"
          message={t(rescannedRoom ? 'scan.review.rescanAdvice' : 'scan.review.advice')}
        />
      </View>
      <RoomFields form={form} getArea={(widthM, lengthM) => getReviewedArea(scanned, widthM, lengthM)} />
      {offeredItems.length > 0 && (
        <DetectedItemList items={offeredItems} excludedIndexes={excludedIndexes} onChange={setExcludedIndexes} />
      )}
    </Screen>
  );
}

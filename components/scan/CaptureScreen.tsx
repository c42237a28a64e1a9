import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaptureHandle, Coaching, RoomScanner } from '@/adapters/roomScanner';
import { ControlPanel } from '@/components/floorPlan/ControlPanel';
import { Backdrop } from '@/components/layout/Backdrop';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Aim } from '@/domain/scan/aim';
import { getCurrentMarks } from '@/domain/scan/scanSession';
import type { ScanController } from '@/hooks/scan/useScanSession';

import { MarkingControls } from './MarkingControls';
import { ScanProgress } from './ScanProgress';
import { ViewfinderOverlay } from './ViewfinderOverlay';

interface CaptureScreenProps {
  title: string;
  scanner: RoomScanner;
  controller: ScanController;
  captureRef: Ref<CaptureHandle>;
  onRequestRestart: () => void;
}

/** The camera and its controls. It stays mounted under the review, so that the next room has the same frame. */
export function CaptureScreen({
  title,
  scanner,
  controller,
  captureRef,
  onRequestRestart,
}: CaptureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [coaching, setCoaching] = useState<Coaching>('none');
  const [aim, setAim] = useState<Aim | null>(null);
  const { session, dispatch, receiveSnapshot, finishRoom } = controller;
  const { CaptureView, method, isSample } = scanner;
  const isGuided = method === 'guided';
  const isBuilding = session.phase.name === 'building';
  const marks = getCurrentMarks(session);
  const markers =
    marks.step.name === 'corners' ? marks.corners : marks.step.name === 'openingEnd' ? [marks.step.start.point] : [];
  const progress = <ScanProgress session={session} markers={markers} />;

  return (
    <View className="flex-1">
      <Backdrop />
      <ScreenHeader
        title={title}
        headerAction={
          <IconButton icon="refresh" label={t('scan.restart')} isDisabled={isBuilding} onPress={onRequestRestart} />
        }
      />
      <View className="w-full max-w-content flex-1 self-center px-3 pb-3">
        <View className="flex-1 overflow-hidden rounded-sheet bg-track">
          <CaptureView
            ref={captureRef}
            onSnapshot={isGuided ? undefined : receiveSnapshot}
            onAim={isGuided ? setAim : undefined}
            onCoaching={setCoaching}
            onFailure={(failure) => dispatch({ type: 'failed', failure })}
          />
          <ViewfinderOverlay
            isSample={isSample}
            coaching={coaching}
            caption={session.caption}
            reticle={isGuided ? { hasSurface: aim?.hit !== undefined } : null}
          />
        </View>
      </View>
      {isGuided ? (
        <MarkingControls controller={controller} aim={aim} progress={progress} />
      ) : (
        <ControlPanel
          maxHeight="60%"
          footer={
            <Button
              label={t(isBuilding ? 'scan.building' : 'scan.finish')}
              isLoading={isBuilding}
              onPress={finishRoom}
            />
          }
        >
          {progress}
          <Text variant="caption" color="muted">
            {t(isSample ? 'scan.sampleAdvice' : 'scan.advice')}
          </Text>
        </ControlPanel>
      )}
    </View>
  );
}

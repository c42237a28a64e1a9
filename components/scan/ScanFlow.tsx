import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CaptureHandle, RoomScanner } from '@/adapters/roomScanner';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { pointerStyles } from '@/components/ui/styles';
import { hasUnsavedScan } from '@/domain/scan/scanSession';
import { useScanSession } from '@/hooks/scan/useScanSession';
import { useFormExit } from '@/hooks/useFormExit';
import type { SavedScan } from '@/services/scan/saveScan';
import { showToast } from '@/stores/toastStore';
import type { Room } from '@/types/records';

import { CaptureScreen } from './CaptureScreen';
import { useManualAction } from './ScanGate';
import { ScanReview } from './ScanReview';
import { ScanSaved } from './ScanSaved';

interface ScanFlowProps {
  title: string;
  scanner: RoomScanner;
  rescannedRoom: Room | null;
}

export function ScanFlow({ title, scanner, rescannedRoom }: ScanFlowProps): ReactElement {
  const { t } = useTranslation();
  const captureRef = useRef<CaptureHandle>(null);
  const controller = useScanSession(scanner, captureRef);
  const { session, dispatch, restartRoom } = controller;
  const { phase } = session;
  const exit = useFormExit(hasUnsavedScan(session));
  const manualAction = useManualAction(rescannedRoom);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const requestRestart = (): void => (hasUnsavedScan(session) ? setIsConfirmingRestart(true) : restartRoom());

  function handleSaved({ room, walk }: SavedScan): void {
    if (rescannedRoom) {
      showToast({ message: t('scan.rescanned', { name: room.name }) });
      exit.leave();
    } else {
      dispatch({ type: 'saved', room, walk });
    }
  }

  function renderProblem(problemTitle: string, message: string): ReactElement {
    return (
      <Screen
        title={title}
        footer={
          <>
            <Button label={t('scan.restart')} onPress={restartRoom} />
            <Button variant="secondary" {...manualAction} />
          </>
        }
      >
        <EmptyState icon="alert-circle-outline" tone="warning" title={problemTitle} message={message} />
      </Screen>
    );
  }

  function renderCover(): ReactElement | null {
    switch (phase.name) {
      case 'review':
        return (
          <ScanReview
            scanned={phase.scanned}
            walk={session.walk}
            rescannedRoom={rescannedRoom}
            onRestart={requestRestart}
            onSaved={handleSaved}
          />
        );
      case 'saved':
        return <ScanSaved title={title} room={phase.room} isTracking={session.isTracking} onScanNext={restartRoom} />;
      case 'failed':
        return renderProblem(t(`scan.failures.${phase.failure}.title`), t(`scan.failures.${phase.failure}.message`));
      case 'refused':
        return phase.canContinue
          ? null
          : renderProblem(t(`scan.errors.${phase.code}.title`), t(`scan.errors.${phase.code}.message`));
      default:
        return null;
    }
  }

  const cover = renderCover();
  const refusalCode = phase.name === 'refused' ? phase.code : 'incomplete';
  return (
    <View className="flex-1 bg-background">
      {session.isTracking && (
        <View aria-hidden={cover !== null} collapsable={false} className="flex-1" style={cover && pointerStyles.none}>
          <CaptureScreen
            title={title}
            scanner={scanner}
            controller={controller}
            captureRef={captureRef}
            onRequestRestart={requestRestart}
          />
        </View>
      )}
      {cover && <View className="absolute inset-0">{cover}</View>}
      <ConfirmSheet
        isOpen={phase.name === 'refused' && phase.canContinue}
        onClose={() => dispatch({ type: 'continued' })}
        title={t(`scan.errors.${refusalCode}.title`)}
        message={t(`scan.errors.${refusalCode}.message`)}
        safeLabel={t('scan.continue')}
        destructiveLabel={t('scan.restart')}
        onConfirm={restartRoom}
      />
      <ConfirmSheet
        isOpen={isConfirmingRestart}
        onClose={() => setIsConfirmingRestart(false)}
        title={t('scan.discard.restartTitle')}
        message={t('scan.discard.message')}
        safeLabel={t('scan.discard.keep')}
        destructiveLabel={t('scan.restart')}
        onConfirm={restartRoom}
      />
      <ConfirmSheet
        isOpen={exit.isConfirming}
        onClose={exit.cancel}
        title={t('scan.discard.leaveTitle')}
        message={t('scan.discard.message')}
        safeLabel={t('scan.discard.keep')}
        destructiveLabel={t('scan.discard.leave')}
        onConfirm={exit.discard}
      />
    </View>
  );
}

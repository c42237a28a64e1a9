import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomScanner } from '@/adapters/roomScanner';
import { Screen } from '@/components/layout/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useScanReadiness } from '@/hooks/scan/useScanReadiness';
import { useHomeSession } from '@/hooks/useHomeSession';
import type { Room } from '@/types/records';

import { ScanFlow } from './ScanFlow';
import { ScanGate } from './ScanGate';

/** Scans new rooms, or replaces the measurements of `rescannedRoom`. */
export function ScanScreen({ rescannedRoom }: { rescannedRoom: Room | null }): ReactElement {
  const { t } = useTranslation();
  const { scanner: deviceScanner, sampleScanner } = useHomeSession().services.scan;
  const [scanner, setScanner] = useState<RoomScanner>(deviceScanner);
  const { readiness, checkAgain, requestPermission } = useScanReadiness(scanner);
  const title = rescannedRoom ? t('scan.rescanTitle', { name: rescannedRoom.name }) : t('scan.title');

  if (readiness === null) {
    return (
      <Screen title={title}>
        <Skeleton />
      </Screen>
    );
  }
  if (readiness === 'ready') return <ScanFlow title={title} scanner={scanner} rescannedRoom={rescannedRoom} />;
  return (
    <ScanGate
      title={title}
      obstacle={readiness}
      scanner={scanner}
      rescannedRoom={rescannedRoom}
      onCheckAgain={checkAgain}
      onRequestPermission={requestPermission}
      onPlaySample={sampleScanner && (() => setScanner(sampleScanner))}
    />
  );
}

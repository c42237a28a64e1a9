import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomScanner, ScanReadiness } from '@/adapters/roomScanner';
import { Screen } from '@/components/layout/Screen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Footnote } from '@/components/ui/Notice';
import { useAdapters } from '@/hooks/useAdapters';
import type { Room } from '@/types/records';

import { ScanIntroduction } from './ScanIntroduction';

type Obstacle = Exclude<ScanReadiness, 'ready'>;

const ICONS: Record<Exclude<Obstacle, 'needsPermission'>, IconName> = {
  unsupported: 'scan-outline',
  outdatedSystem: 'cloud-download-outline',
  needsInstall: 'download-outline',
  permissionRefused: 'videocam-off-outline',
  unknown: 'help-circle-outline',
};

/** The alternative to scanning: the form for a new room, or for the room that was to be rescanned. */
export function useManualAction(rescannedRoom: Room | null): ButtonProps {
  const { t } = useTranslation();
  return rescannedRoom
    ? { label: t('scan.editByHand'), onPress: () => router.replace(`/rooms/${rescannedRoom.id}/edit`) }
    : { label: t('scan.addByHand'), onPress: () => router.replace('/rooms/new') };
}

interface ScanGateProps {
  title: string;
  obstacle: Obstacle;
  scanner: RoomScanner;
  rescannedRoom: Room | null;
  onCheckAgain: () => void;
  onRequestPermission: () => void;
  onPlaySample: (() => void) | null;
}

/** Says why the scan cannot start yet, and offers the way forward. */
export function ScanGate({
  title,
  obstacle,
  scanner,
  rescannedRoom,
  onCheckAgain,
  onRequestPermission,
  onPlaySample,
}: ScanGateProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const manualAction = useManualAction(rescannedRoom);
  const remedies: Partial<Record<Obstacle, ButtonProps>> = {
    needsPermission: { label: t('scan.start'), icon: 'scan-outline', onPress: onRequestPermission },
    needsInstall: { label: t('scan.install'), onPress: () => void scanner.requestInstall().then(onCheckAgain) },
    permissionRefused: { label: t('scan.openSettings'), onPress: () => void system.openSettings() },
    unknown: { label: t('common.retry'), onPress: onCheckAgain },
  };
  const remedy = remedies[obstacle];
  const isArCoreDisclosed =
    scanner.method === 'guided' && (obstacle === 'needsPermission' || obstacle === 'needsInstall');

  return (
    <Screen
      title={title}
      footer={
        <>
          {remedy && <Button {...remedy} />}
          <Button {...manualAction} variant={remedy ? 'secondary' : 'primary'} />
          {onPlaySample && !remedy && (
            <Button variant="secondary" icon="play-outline" label={t('scan.playSample')} onPress={onPlaySample} />
          )}
        </>
      }
    >
      {obstacle === 'needsPermission' ? (
        <ScanIntroduction method={scanner.method} />
      ) : (
        <EmptyState
          icon={ICONS[obstacle]}
          tone={obstacle === 'permissionRefused' ? 'warning' : undefined}
          title={t(`scan.obstacles.${obstacle}.title`)}
          message={t(`scan.obstacles.${obstacle}.message`)}
        />
      )}
      {isArCoreDisclosed && <Footnote icon="information-circle-outline" message={t('scan.arCoreNotice')} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { PlanPreview } from '@/components/floorPlan/PlanPreview';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/domain/geometry';
import { createLivePlan } from '@/domain/scan/livePlan';
import type { ScanSession } from '@/domain/scan/scanSession';

const WINDOW_HEIGHT_SHARE = 0.19;

interface ScanProgressProps {
  session: ScanSession;
  markers: readonly Point[];
}

/** The plan as it grows, beside the counts. */
export function ScanProgress({ session: { capture, walkRooms }, markers }: ScanProgressProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const windowCount = capture.openings.filter(({ kind }) => kind === 'window').length;
  const isEmpty = capture.walls.length + walkRooms.length + markers.length === 0;
  const counts = [
    { name: 'walls', count: capture.walls.length },
    { name: 'windows', count: windowCount },
    { name: 'doors', count: capture.openings.length - windowCount },
  ] as const;

  return (
    <View className="flex-row gap-2.5" style={{ minHeight: height * WINDOW_HEIGHT_SHARE }}>
      <View className="flex-1 justify-center overflow-hidden rounded-card border border-border bg-card">
        {isEmpty ? (
          <Text variant="caption" color="muted" className="p-3 text-center">
            {t('scan.emptyPlan')}
          </Text>
        ) : (
          <PlanPreview label={t('scan.livePlan')} {...createLivePlan(capture, walkRooms, markers)} />
        )}
      </View>
      <View className="min-w-[92px] justify-evenly rounded-card bg-inset px-3">
        {counts.map(({ name, count }) => (
          <Text key={name} variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
            <Text variant="subheading" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>{' '}
            {t(`scan.counts.${name}`, { count })}
          </Text>
        ))}
      </View>
    </View>
  );
}

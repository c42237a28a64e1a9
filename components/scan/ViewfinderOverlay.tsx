import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coaching } from '@/adapters/roomScanner';
import { Icon } from '@/components/ui/Icon';
import { pointerStyles } from '@/components/ui/styles';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useVoiceOverAnnouncement } from '@/components/ui/useVoiceOverAnnouncement';
import { shadows } from '@/config/theme';

function Reticle({ hasSurface }: { hasSurface: boolean }): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <View
        className="h-14 w-14 items-center justify-center rounded-full border-2 border-on-dark"
        style={[shadows.floating, { opacity: hasSurface ? 1 : 0.4 }]}
      >
        {hasSurface && <View className="h-2.5 w-2.5 rounded-full border border-ink bg-highlight" />}
      </View>
    </View>
  );
}

interface ViewfinderOverlayProps {
  isSample: boolean;
  coaching: Coaching;
  caption: string | null;
  /** Null without a reticle. */
  reticle: { hasSurface: boolean } | null;
}

export function ViewfinderOverlay({ isSample, coaching, caption, reticle }: ViewfinderOverlayProps): ReactElement {
  const { t } = useTranslation();
  const advice = coaching === 'none' ? null : t(`scan.coaching.${coaching}`);
  const message = advice ?? caption;
  useVoiceOverAnnouncement(message);

  return (
    <View style={[StyleSheet.absoluteFill, pointerStyles.none]}>
      {reticle && <Reticle {...reticle} />}
      <View className="flex-1 items-center justify-between p-3">
        <View className="self-start">{isSample && <Tag tone="warning" label={t('scan.sampleLabel')} />}</View>
        <View role="status" aria-live="polite">
          {message ? (
            <View className="flex-row items-center gap-2 rounded-full bg-ink px-4 py-2" style={shadows.floating}>
              <Icon
                name={advice ? 'alert-circle' : 'checkmark-circle'}
                size={18}
                color={advice ? 'highlight' : 'mint'}
              />
              <Text variant="row" color="on-dark" maxFontSizeMultiplier={1.4} className="shrink">
                {message}
              </Text>
            </View>
          ) : null}
        </View>
      </View>
    </View>
  );
}

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { HomeEvent } from '@/types/records';

export const EVENT_APPEARANCE: Record<HomeEvent['type'], { icon: IconName; tone: Tone }> = {
  document: { icon: 'document-text-outline', tone: 'neutral' },
  reminderDone: { icon: 'checkmark-circle-outline', tone: 'success' },
  fix: { icon: 'build-outline', tone: 'danger' },
  message: { icon: 'mail-outline', tone: 'info' },
  renovation: { icon: 'color-wand-outline', tone: 'warning' },
  scan: { icon: 'scan-outline', tone: 'success' },
};

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { FixCategory } from '@/domain/fix/payload';
import type { FixStatus } from '@/domain/fix/status';

export const CATEGORY_APPEARANCE: Record<FixCategory, { icon: IconName; tone: Tone }> = {
  plumbing: { icon: 'water-outline', tone: 'info' },
  electrical: { icon: 'flash-outline', tone: 'warning' },
  heating: { icon: 'flame-outline', tone: 'danger' },
  roof: { icon: 'home-outline', tone: 'success' },
  other: { icon: 'construct-outline', tone: 'neutral' },
};

export const STATUS_TONES: Record<FixStatus, Tone> = {
  draft: 'muted',
  sent: 'info',
  answered: 'warning',
  scheduled: 'success',
  closed: 'muted',
  cancelled: 'muted',
};

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { ColorName } from '@/config/theme';
import type { RenovationKind } from '@/domain/renovation/plan';
import type { RenovationIdea } from '@/types/records';

export const KIND_APPEARANCE: Record<RenovationKind, { icon: IconName; tone: Tone }> = {
  insulation: { icon: 'layers-outline', tone: 'warning' },
  kitchen: { icon: 'restaurant-outline', tone: 'success' },
  bathroom: { icon: 'water-outline', tone: 'info' },
  windows: { icon: 'grid-outline', tone: 'neutral' },
};

export const STATUS_APPEARANCE: Record<RenovationIdea['status'], { tone: Tone; color: ColorName }> = {
  idea: { tone: 'warning', color: 'highlight' },
  planned: { tone: 'info', color: 'sky' },
  done: { tone: 'success', color: 'mint' },
};

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Reminder } from '@/types/records';

export const REMINDER_APPEARANCE: Record<Reminder['type'], { icon: IconName; tone: Tone }> = {
  bin: { icon: 'trash-outline', tone: 'neutral' },
  maintenance: { icon: 'construct-outline', tone: 'warning' },
  appointment: { icon: 'person-outline', tone: 'info' },
  other: { icon: 'notifications-outline', tone: 'muted' },
};

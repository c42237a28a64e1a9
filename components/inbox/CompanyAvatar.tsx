import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/components/ui/tones';
import type { Company } from '@/domain/inbox/companies';

export const COMPANY_APPEARANCE: Record<Company['category'], { icon: IconName; tone: Tone }> = {
  trades: { icon: 'build-outline', tone: 'neutral' },
  cleaning: { icon: 'sparkles-outline', tone: 'success' },
  movers: { icon: 'cube-outline', tone: 'danger' },
  housing: { icon: 'business-outline', tone: 'warning' },
  utility: { icon: 'water-outline', tone: 'info' },
  other: { icon: 'briefcase-outline', tone: 'muted' },
};

export function CompanyAvatar({ company }: { company: Company }): ReactElement {
  return <IconTile isRound {...COMPANY_APPEARANCE[company.category]} />;
}

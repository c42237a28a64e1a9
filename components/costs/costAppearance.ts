import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/config/theme';
import type { CostCategory } from '@/domain/costs/totals';

export const COST_APPEARANCE: Record<CostCategory, { icon: IconName; color: ColorName }> = {
  energy: { icon: 'flash-outline', color: 'highlight' },
  water: { icon: 'water-outline', color: 'sky' },
  taxes: { icon: 'business-outline', color: 'clay' },
  insurance: { icon: 'umbrella-outline', color: 'sage' },
  mortgageRent: { icon: 'key-outline', color: 'mint' },
  other: { icon: 'ellipsis-horizontal', color: 'control-border' },
};

import { colors } from '@/config/theme';
import type { CostCategory } from '@/domain/costs/totals';

export const COST_COLORS: Record<CostCategory, string> = {
  energy: colors.highlight,
  water: colors.sky,
  taxes: colors.clay,
  insurance: colors.sage,
  mortgageRent: colors.mint,
  other: colors['control-border'],
};

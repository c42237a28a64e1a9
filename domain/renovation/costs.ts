import { clampNumber } from '@/domain/geometry';
import { type Money, sumByCurrency } from '@/domain/money';
import { roundToDecimals } from '@/domain/numbers';
import type { RenovationIdea } from '@/types/records';

import { IDEA_STATUSES } from './ideaForm';
import type { RenovationPlan } from './plan';

/** The guides are British. Their prices are not converted, because the app has no exchange rate or local prices. */
export const GUIDE_CURRENCY = 'GBP';

/**
 * Fitted prices from trade and press guides.
 * - Insulation, per m² of net wall: from 40 inside (lightfootenergy.org.uk) to 150 outside (ewianswers.pages.dev).
 * - Windows, per casement: 300 to 600 (ukcalculator.com, 2026).
 * - Kitchens: 6,000 to 50,000 (propertyblueprintco.com, 2026), typically 22,000 (in-hire.co.uk, 2026).
 * - Bathrooms: 6,000 to 15,000, typically 9,500 (in-hire.co.uk, 2026).
 * The room rates divide the typical price by an assumed typical area: 15 m² for a kitchen and 5 m² for a bathroom.
 */
const UNIT_PRICES = { insulation: { low: 40, rate: 95, high: 150 }, windows: { low: 300, rate: 450, high: 600 } };
const ROOM_PRICES = {
  kitchen: { low: 6000, rate: 1470, high: 50_000 },
  bathroom: { low: 6000, rate: 1900, high: 15_000 },
};
/** A larger window is priced as several casements of this assumed area. */
const CASEMENT_AREA_M2 = 1.5;

export interface CostEstimate {
  amount: number;
  /** Square metres, or casements for windows. */
  quantity: number;
  rate: number;
  low: number;
  high: number;
  /** Set when `quantity × rate` lies outside the guides' range, and `amount` is that end of the range. */
  limit: 'low' | 'high' | null;
}

function roundCost(amount: number): number {
  const step = amount < 5000 ? 50 : 100;
  return Math.max(step, Math.round(amount / step) * step);
}

export function estimateCost(plan: RenovationPlan): CostEstimate {
  const areaM2 = roundToDecimals(plan.areaM2, 1);
  if (plan.kind === 'kitchen' || plan.kind === 'bathroom') {
    const { low, rate, high } = ROOM_PRICES[plan.kind];
    const amount = areaM2 * rate;
    const limit = amount < low ? 'low' : amount > high ? 'high' : null;
    return { amount: roundCost(clampNumber(amount, low, high)), quantity: areaM2, rate, low, high, limit };
  }
  const { low, rate, high } = UNIT_PRICES[plan.kind];
  const quantity =
    plan.kind === 'windows'
      ? plan.windowAreasM2.reduce(
          (count, windowAreaM2) => count + Math.max(1, Math.round(windowAreaM2 / CASEMENT_AREA_M2)),
          0,
        )
      : areaM2;
  return {
    amount: roundCost(quantity * rate),
    quantity,
    rate,
    low: roundCost(quantity * low),
    high: roundCost(quantity * high),
    limit: null,
  };
}

export function getIdeaTotals(ideas: readonly Pick<RenovationIdea, 'estCost' | 'currency'>[]): Money[] {
  const totals = sumByCurrency(ideas.map(({ estCost, currency }) => ({ amount: estCost, currency })));
  return totals.sort((first, second) => first.currency.localeCompare(second.currency));
}

/** The statuses that have ideas, in the order idea, planned, done. */
export function groupIdeasByStatus(
  ideas: readonly RenovationIdea[],
): { status: RenovationIdea['status']; ideas: RenovationIdea[] }[] {
  return IDEA_STATUSES.map((status) => ({ status, ideas: ideas.filter((idea) => idea.status === status) })).filter(
    (group) => group.ideas.length > 0,
  );
}

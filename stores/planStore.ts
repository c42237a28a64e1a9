import { create } from 'zustand';

interface PlanState {
  /** Any date of the week that Plan shows. Null follows today. */
  weekDate: string | null;
  /** The day that is highlighted and scrolled into view. */
  focusedDate: string | null;
}

export const usePlanStore = create<PlanState>(() => ({ weekDate: null, focusedDate: null }));

export function showPlanWeek(weekDate: string | null): void {
  usePlanStore.setState({ weekDate, focusedDate: null });
}

export function showPlanDay(date: string): void {
  usePlanStore.setState({ weekDate: date, focusedDate: date });
}

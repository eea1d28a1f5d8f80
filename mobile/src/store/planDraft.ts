import type { Place } from '@halto/contract';
import { create } from 'zustand';

export type PlanField = 'from' | 'via' | 'to';

export interface PlanTime {
  at: string;
  arriveBy: boolean;
}

export interface PlanDraft extends Record<PlanField, Place | null> {
  /** Null means "depart now". */
  time: PlanTime | null;
}

/** What the Plan form holds. */
export const usePlanDraft = create<PlanDraft>(() => ({
  from: null,
  via: null,
  to: null,
  time: null,
}));

export function setPlanPlace(field: PlanField, place: Place | null): void {
  usePlanDraft.setState({ [field]: place });
}

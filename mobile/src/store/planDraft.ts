import type { JourneyQuery, Place } from '@halto/contract';
import { create } from 'zustand';

export type PlanField = 'from' | 'via' | 'to';

/** With no field set, it means "depart now". */
export type PlanTime = Pick<JourneyQuery, 'at' | 'arriveBy' | 'lastTonight'>;

export interface PlanDraft extends Record<PlanField, Place | null> {
  time: PlanTime;
}

/** What the Plan form holds. */
export const usePlanDraft = create<PlanDraft>(() => ({
  from: null,
  via: null,
  to: null,
  time: {},
}));

export function setPlanPlace(field: PlanField, place: Place | null): void {
  usePlanDraft.setState({ [field]: place });
}

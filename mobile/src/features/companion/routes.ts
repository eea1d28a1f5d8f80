import type { Journey, Place } from '@halto/contract';
import type { PlanTime } from '../../store';
import type { Trail } from '../../whereabouts/trail';

export interface GuidedJourney {
  journey: Journey;
  search?: PlanTime & { via?: Place };
  /** What is known of a rider who is already under way. */
  trail?: Trail;
}

export type CompanionRoutes = {
  /** With no journey, it shows the one under way. */
  Companion: GuidedJourney | undefined;
};

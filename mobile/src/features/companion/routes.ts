import type { Journey, Place } from '@halto/contract';

export type CompanionRoutes = {
  /** With no journey, it shows the one under way. */
  Companion: { journey?: Journey; via?: Place } | undefined;
};

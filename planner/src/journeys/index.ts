export type { Situation } from './errand';
export { JourneyPlanner } from './JourneyPlanner';

export type { CarStation } from './direct';
export type { Situation } from './errand';
export { JourneyPlanner } from './JourneyPlanner';

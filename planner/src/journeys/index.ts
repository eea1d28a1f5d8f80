export type { Conditions } from './request';
export { JourneyPlanner } from './JourneyPlanner';

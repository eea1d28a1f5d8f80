/** `everyday` has the usual incidents, `punctual` only those that were set, and `down` answers 503. */
export const TRAFFIC_STATES = ['everyday', 'punctual', 'down'] as const;
export type TrafficState = (typeof TRAFFIC_STATES)[number];

export interface SimulatorStatus {
  state: TrafficState;
  stops: { id: string; name: string }[];
}

export interface UpcomingRun {
  tripId: string;
  line: string;
  direction: string;
  plannedDep: string;
  delayMinutes: number;
  cancelled: boolean;
}

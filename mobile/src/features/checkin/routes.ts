export type CheckinRoutes = Record<never, never>;

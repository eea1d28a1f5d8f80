export type SubscriptionRoutes = Record<never, never>;

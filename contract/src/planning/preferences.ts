import { z } from 'zod';

export const modeSchema = z.enum(['walk', 'bike', 'bus', 'rail', 'taxibus', 'carshare']);
export type Mode = z.infer<typeof modeSchema>;

export const walkSpeedSchema = z.enum(['slow', 'normal', 'fast']);
export type WalkSpeed = z.infer<typeof walkSpeedSchema>;

export const WALK_SPEED_FACTORS: Record<WalkSpeed, number> = { slow: 0.75, normal: 1, fast: 1.25 };

export const MOST_TRANSFERS = 5;

/** The preferences that change which journeys are found. Each is a parameter of the search. */
export const routingPreferencesSchema = z.object({
  modes: z.array(modeSchema).max(modeSchema.options.length),
  bikeCarriage: z.boolean(),
  stepFree: z.boolean(),
  walkSpeed: walkSpeedSchema,
  maxTransfers: z.int().min(0).max(MOST_TRANSFERS),
  /** Long-distance trains and coaches, which the regional tariff does not cover. */
  longDistance: z.boolean(),
});
export type RoutingPreferences = z.infer<typeof routingPreferencesSchema>;

export const preferencesSchema = routingPreferencesSchema.extend({
  signalVoice: z.boolean(),
  signalVibrate: z.boolean(),
  signalSound: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_ROUTING_PREFERENCES: RoutingPreferences = {
  // Most riders have no bike with them.
  modes: ['walk', 'bus', 'rail', 'taxibus', 'carshare'],
  bikeCarriage: false,
  stepFree: false,
  walkSpeed: 'normal',
  maxTransfers: MOST_TRANSFERS,
  longDistance: true,
};

/** The routing preferences alone, with the default for each that is not given. */
export function routingPreferencesOf(given: Partial<RoutingPreferences>): RoutingPreferences {
  const names = Object.keys(routingPreferencesSchema.shape) as (keyof RoutingPreferences)[];
  const entries = names.map(name => [name, given[name] ?? DEFAULT_ROUTING_PREFERENCES[name]]);
  return Object.fromEntries(entries) as RoutingPreferences;
}

export const DEFAULT_PREFERENCES: Preferences = {
  ...DEFAULT_ROUTING_PREFERENCES,
  signalVoice: true,
  signalVibrate: true,
  signalSound: false,
};

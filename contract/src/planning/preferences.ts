import { z } from 'zod';

export const modeSchema = z.enum(['walk', 'bike', 'bus', 'rail', 'taxibus', 'carshare']);
export type Mode = z.infer<typeof modeSchema>;

export const walkSpeedSchema = z.enum(['slow', 'normal', 'fast']);
export type WalkSpeed = z.infer<typeof walkSpeedSchema>;

export const WALK_SPEED_FACTORS: Record<WalkSpeed, number> = { slow: 0.75, normal: 1, fast: 1.25 };

export const MOST_TRANSFERS = 5;
export const maxTransfersSchema = z.int().min(0).max(MOST_TRANSFERS);

/** The preferences that change which journeys are found. */
export const routingPreferencesSchema = z.object({
  modes: z.array(modeSchema).max(modeSchema.options.length),
  bikeCarriage: z.boolean(),
  stepFree: z.boolean(),
  walkSpeed: walkSpeedSchema,
  maxTransfers: maxTransfersSchema,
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
};

export const DEFAULT_PREFERENCES: Preferences = {
  ...DEFAULT_ROUTING_PREFERENCES,
  signalVoice: true,
  signalVibrate: true,
  signalSound: false,
};

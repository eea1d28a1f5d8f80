import type { Point, RoutingPreferences } from '@halto/contract';
import { ceilMinute } from '../search';
import { indoorMetres, levelMetres, type StationWay } from '../stations';
import { cycleSeconds, walkSeconds, type StreetRouter } from '../streets';

export type StreetMode = 'walk' | 'bike';

export interface StreetWay extends StationWay {
  mode: StreetMode;
  seconds: number;
}

const PROFILES = { walk: 'walk', bike: 'bike', carshare: 'car' } as const;

/** A bike is with the rider up to the first ride, and after it only if it comes on board. */
export function streetModes(
  { modes, bikeCarriage }: RoutingPreferences,
  when: 'beforeRides' | 'afterRides',
): StreetMode[] {
  const hasBike = bikeCarriage || (when === 'beforeRides' && modes.includes('bike'));
  return hasBike ? ['walk', 'bike'] : ['walk'];
}

export function profileOf<Mode extends keyof typeof PROFILES>(
  mode: Mode,
  { stepFree }: RoutingPreferences,
): (typeof PROFILES)[Mode] | 'stepFree' {
  return mode === 'walk' && stepFree ? 'stepFree' : PROFILES[mode];
}

export function secondsFor(
  way: StationWay,
  mode: keyof typeof PROFILES,
  { walkSpeed }: RoutingPreferences,
): number {
  if (mode !== 'bike') return way.driveSeconds ?? walkSeconds(levelMetres(way), walkSpeed);

  const pushed = indoorMetres(way);
  return (
    cycleSeconds(way.metres - pushed) +
    walkSeconds(levelMetres(way) - way.metres + pushed, walkSpeed)
  );
}

export function timedWay(
  summary: StationWay,
  mode: StreetMode,
  preferences: RoutingPreferences,
): StreetWay {
  const { metres, estimated, stepFree, indoors } = summary;
  return {
    metres,
    estimated,
    stepFree,
    indoors,
    mode,
    seconds: secondsFor(summary, mode, preferences),
  };
}

/** The first way stays unless the second saves a whole minute, so nobody cycles a few steps. */
export function quickerWay(first: StreetWay | null | undefined, second: StreetWay): StreetWay {
  return first && ceilMinute(first.seconds) <= ceilMinute(second.seconds) ? first : second;
}

export function quickestWay(
  streets: StreetRouter,
  [from, to]: [Point, Point],
  modes: readonly StreetMode[],
  preferences: RoutingPreferences,
  maxMetres: Record<StreetMode, number>,
): StreetWay | null {
  let quickest: StreetWay | null = null;
  for (const mode of modes) {
    const summary = streets.measure(from, to, profileOf(mode, preferences), maxMetres[mode]);
    if (summary) quickest = quickerWay(quickest, timedWay(summary, mode, preferences));
  }
  return quickest;
}

import { DEFAULT_ROUTING_PREFERENCES, type Place, type RoutingPreferences } from '@halto/contract';
import { stopPlace } from '../../places/resolvePlace';
import type { Rides } from '../../search';
import { estimateStretch } from '../../streets';
import type { StopIndex } from '../../timetable/layout';
import type { Approaches } from '../approaches';
import type { DirectLeg } from '../direct';
import type { Errand, World } from '../errand';
import { alightingCall, boardingCall } from '../rideCalls';
import { profileOf, timedWay, type StreetWay } from '../streetWays';

/** The places of a journey and the ways to them. A journey named by its rides alone has none. */
export interface Doorsteps {
  errand: Errand;
  approaches: Approaches;
}

const LONGEST_STRETCH_METRES = 12_000;

export function preferencesOf(doorsteps: Doorsteps | null): RoutingPreferences {
  return doorsteps?.errand.preferences ?? DEFAULT_ROUTING_PREFERENCES;
}

/** What is walked or cycled before a ride. The index past the last ride gives the way to the end. */
export function stretchesBefore(
  world: World,
  doorsteps: Doorsteps | null,
  { rides, ridesBeforeVia }: Rides,
  index: number,
): DirectLeg[] {
  if (rides.at(index)?.seated) return [];

  const off = index > 0 ? alightingCall(world, rides[index - 1]).stop : null;
  const onto = index < rides.length ? boardingCall(world, rides[index]).stop : null;
  const placeOf = (stop: StopIndex): Place => stopPlace(world.timetable.stops[stop]);
  const stretch = (from: Place, to: Place, known?: StreetWay | null): DirectLeg => ({
    ...(known ?? measureWalk(world, from, to, preferencesOf(doorsteps))),
    from,
    to,
  });

  const viaWays = index === ridesBeforeVia ? doorsteps?.approaches.via : null;
  if (viaWays && doorsteps?.errand.via) {
    const { from, via, to } = doorsteps.errand;
    return [
      off === null
        ? stretch(from.place, via.place, viaWays.fromOrigin)
        : stretch(placeOf(off), via.place, viaWays.inbound.get(off)),
      onto === null
        ? stretch(via.place, to.place, viaWays.toDestination)
        : stretch(via.place, placeOf(onto), viaWays.outbound.get(onto)),
    ];
  }

  if (off !== null && onto !== null)
    return off === onto ? [] : [stretch(placeOf(off), placeOf(onto))];
  if (!doorsteps) return [];

  const { errand, approaches } = doorsteps;
  const ends: DirectLeg[] = [];
  if (onto !== null)
    ends.push(stretch(errand.from.place, placeOf(onto), approaches.fromOrigin.get(onto)));
  if (off !== null)
    ends.push(stretch(placeOf(off), errand.to.place, approaches.toDestination.get(off)));
  return ends.filter(end => end.metres > 0);
}

/** Adds the path and the steps. */
export function traceStretch(
  { streets }: World,
  stretch: DirectLeg,
  preferences: RoutingPreferences,
): DirectLeg {
  const { from, to, mode } = stretch;
  const route = streets.route(from, to, profileOf(mode, preferences), LONGEST_STRETCH_METRES);
  return { ...stretch, path: route?.path ?? [from, to], steps: route?.steps ?? [] };
}

function measureWalk(
  { streets }: World,
  from: Place,
  to: Place,
  preferences: RoutingPreferences,
): StreetWay {
  const stretch = streets.measure(from, to, profileOf('walk', preferences), LONGEST_STRETCH_METRES);
  return timedWay(stretch ?? estimateStretch(from, to), 'walk', preferences);
}

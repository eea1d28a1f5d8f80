import { metresBetween, type Place } from '@halto/contract';
import type { Rides, SearchRequest } from '../../search';
import { REACH_METRES } from '../../streets';
import { waysFromLastStop, waysToFirstStop, type Approaches, type WaysByStop } from '../approaches';
import type { Errand, World } from '../errand';
import { alightingCall, boardingCall } from '../rideCalls';
import { quickestWay, streetModes } from '../streetWays';
import { changeMetres } from './polish';

/** Tells whether some metres on the street are fewer than those of the whole errand. */
export type IsShorter = (metres: number) => boolean;

const FURTHEST_DIRECT = { walk: 12_000, bike: 25_000 };

/** The whole way is measured only once a journey comes near its straight line. */
export function shorterThanWholeWay(
  { streets }: World,
  { from, via, to, preferences }: Errand,
): IsShorter {
  const stretches: [Place, Place][] = via
    ? [
        [from.place, via.place],
        [via.place, to.place],
      ]
    : [[from.place, to.place]];
  const modes = streetModes(preferences, 'beforeRides').slice(-1);

  const straightMetres = stretches.reduce((sum, ends) => sum + metresBetween(...ends), 0);
  let wholeMetres: number | undefined;

  return metres => {
    if (metres < straightMetres) return true;
    wholeMetres ??= stretches.reduce(
      (sum, ends) =>
        sum + (quickestWay(streets, ends, modes, preferences, FURTHEST_DIRECT)?.metres ?? Infinity),
      0,
    );
    return metres < wholeMetres;
  };
}

/**
 * A stop that is further than the whole way would only hide journeys that make sense. So would
 * cycling most of the way, past nearer stops, to ride for a minute.
 */
export function withoutFarStops(approaches: Approaches, isShorter: IsShorter): Approaches {
  const near = (ways: WaysByStop): WaysByStop => {
    const nearby = Math.min(...Array.from(ways.values(), way => way.metres)) + REACH_METRES.walk;
    return new Map(
      [...ways].filter(([, { metres }]) => isShorter(metres > nearby ? 2 * metres : metres)),
    );
  };

  return {
    ...approaches,
    fromOrigin: near(approaches.fromOrigin),
    toDestination: near(approaches.toDestination),
  };
}

/** All that a journey's rider walks and cycles. */
export function streetMetres(
  world: World,
  request: SearchRequest,
  approaches: Approaches,
  journey: Rides,
): number {
  const { rides, ridesBeforeVia } = journey;
  const { via } = approaches;
  const boardings = rides.map(ride => boardingCall(world, ride).stop);
  const alightings = rides.map(ride => alightingCall(world, ride).stop);

  const ways: ({ metres: number } | null | undefined)[] = [
    waysToFirstStop(approaches, journey).get(boardings[0]),
    waysFromLastStop(approaches, journey).get(alightings[rides.length - 1]),
  ];
  if (ridesBeforeVia === 0) ways.push(via?.fromOrigin);
  if (ridesBeforeVia === rides.length) ways.push(via?.toDestination);

  for (let index = 1; index < rides.length; index++) {
    const [off, onto] = [alightings[index - 1], boardings[index]];
    if (index === ridesBeforeVia) ways.push(via?.inbound.get(off), via?.outbound.get(onto));
    else if (!rides[index].seated) ways.push({ metres: changeMetres(world, request, off, onto) });
  }
  return ways.reduce((sum, way) => sum + (way?.metres ?? 0), 0);
}

import { metresBetween, type Place } from '@halto/contract';
import { REACH_METRES } from '../../streets';
import type { Approaches, WaysByStop } from '../approaches';
import type { Errand, World } from '../errand';
import { quickestWay, streetModes } from '../streetWays';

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

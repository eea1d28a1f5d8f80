import { decodePath, isRide, type Leg, type Place, type Point } from '@halto/contract';
import type { MapLine, MapPin } from '../../../device';
import type { Theme } from '../../../theme/tokens';
import { colorOfLine, placeName } from '../../../utils';

/** A result comes without paths, so its legs run from stop to stop until they arrive. */
function pointsOf(leg: Leg): Point[] {
  return leg.path ? decodePath(leg.path) : [leg.from, ...(leg.intermediateStops ?? []), leg.to];
}

export function linesOf(legs: readonly Leg[], theme: Theme): MapLine[] {
  return legs.map(leg => ({
    id: `leg-${leg.index}`,
    points: pointsOf(leg),
    color: colorOfLine(leg, theme),
    dotted: leg.mode === 'walk',
  }));
}

function pinAt(place: Place, id: string, look: Pick<MapPin, 'kind' | 'color'>): MapPin {
  return { id, lat: place.lat, lon: place.lon, label: placeName(place), ...look };
}

export function pinsOf(legs: readonly Leg[], theme: Theme): MapPin[] {
  const rideEnds = legs.filter(isRide).flatMap(ride => {
    const look = { kind: 'change', color: colorOfLine(ride, theme) } as const;
    return [
      pinAt(ride.from, `board-${ride.index}`, look),
      pinAt(ride.to, `alight-${ride.index}`, look),
    ];
  });

  return [
    ...rideEnds,
    pinAt(legs[0].from, 'start', { kind: 'start' }),
    pinAt(legs[legs.length - 1].to, 'destination', { kind: 'destination' }),
  ];
}

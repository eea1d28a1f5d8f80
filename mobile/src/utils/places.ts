import {
  MY_LOCATION,
  placeName,
  pointId,
  savedStopId,
  t,
  type Journey,
  type Place,
  type Point,
} from '@halto/contract';

export { placeName };

/** A bare coordinate as a place to plan with. */
export function placeAt({ lat, lon }: Point, name: string): Place {
  return { id: pointId({ lat, lon }), kind: 'address', name, lat, lon };
}

export function myLocation(position: Point): Place {
  return placeAt(position, MY_LOCATION);
}

export function isMyLocation(place: Place): boolean {
  return place.name === MY_LOCATION;
}

/** "Marktplatz to Rathaus". */
export function describeRoute(from: Pick<Place, 'name'>, to: Pick<Place, 'name'>): string {
  return t('common.fromTo', { from: placeName(from), to: placeName(to) });
}

/** Drops what a list added to a place, such as its lines and distance. */
export function plainPlace({ id, kind, name, lat, lon }: Place): Place {
  return { id, kind, name, lat, lon };
}

/** The place under an id that still finds it in the next timetable. */
export function withLastingId<Kept extends Place>(place: Kept): Kept {
  return place.kind === 'stop' ? { ...place, id: savedStopId(place) } : place;
}

/** The server knows a coordinate only by its id, so this puts the rider's names back. */
export function withChosenNames(journey: Journey, chosen: readonly (Place | undefined)[]): Journey {
  const named = (place: Place): Place => {
    const name = chosen.find(candidate => candidate?.id === place.id)?.name;
    return name === undefined ? place : { ...place, name };
  };

  const legs = journey.legs.map(leg => ({ ...leg, from: named(leg.from), to: named(leg.to) }));
  return { ...journey, legs };
}

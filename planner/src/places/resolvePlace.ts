import type { Place } from '@halto/contract';
import { PlanningError } from '../errors';
import type { GroupIndex, Stop, StopGroup, Timetable } from '../timetable/layout';
import { parsePlaceId } from './placeIds';

export interface ResolvedPlace {
  place: Place;
  /** Null unless the place is a stop. */
  group: GroupIndex | null;
}

type Stops = Pick<Timetable, 'stops' | 'groups'>;

const groupsById = new WeakMap<Stops, Map<string, GroupIndex>>();

export function stopPlace({ id, name, lat, lon }: Stop | StopGroup): Place {
  return { id, kind: 'stop', name, lat, lon };
}

/** The group that has this id, or whose member has. */
export function findGroup(timetable: Stops, id: string): GroupIndex | null {
  let index = groupsById.get(timetable);
  if (!index) {
    index = new Map([
      ...timetable.stops.map(stop => [stop.id, stop.group] as const),
      ...timetable.groups.map((group, at) => [group.id, at] as const),
    ]);
    groupsById.set(timetable, index);
  }
  return index.get(id) ?? null;
}

export function resolvePlace(timetable: Stops, id: string): ResolvedPlace {
  const group = findGroup(timetable, id);
  const place = group === null ? parsePlaceId(id) : stopPlace(timetable.groups[group]);

  if (!place)
    throw new PlanningError(
      'unknown_place',
      'We do not know this place, so please search for it again.',
    );
  return { place, group };
}

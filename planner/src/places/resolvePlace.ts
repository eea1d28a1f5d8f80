import type { Place } from '@halto/contract';
import { PlanningError } from '../errors';
import type { GroupIndex, Stop, StopGroup, Timetable } from '../timetable/layout';
import { Ruler } from './gazetteer/points';
import { parsePlaceId } from './placeIds';
import { spellingOf } from './text/words';

export interface ResolvedPlace {
  place: Place;
  /** Null unless the place is a stop. */
  group: GroupIndex | null;
}

type Stops = Pick<Timetable, 'stops' | 'groups'>;

/** How far a saved stop may have moved if it kept its name, and if it did not. */
const MOVE_METRES = { sameName: 300, renamed: 50 };

const groupsById = new WeakMap<Stops['stops'], Map<string, GroupIndex>>();

export function stopPlace({ id, name, lat, lon }: Stop | StopGroup): Place {
  return { id, kind: 'stop', name, lat, lon };
}

/** The group of the stop or station that has this id. */
function findGroup(timetable: Stops, id: string): GroupIndex | null {
  let index = groupsById.get(timetable.stops);
  if (!index) {
    index = new Map(
      timetable.stops.flatMap(({ id, stationId, group }) => [
        [id, group],
        [stationId ?? id, group],
      ]),
    );
    groupsById.set(timetable.stops, index);
  }
  return index.get(id) ?? null;
}

/** The served stop that now stands for a saved one: a namesake close by, else any on the spot. */
function findGroupAgain({ stops, groups }: Stops, saved: Place): GroupIndex | null {
  // What was a stop of its own may have become a part of a larger one, so platforms count too.
  const ruler = new Ruler(saved);
  const near: { group: GroupIndex; name: string; metres: number }[] = [];
  const consider = ({ name, lat, lon }: Stop | StopGroup, group: GroupIndex): void => {
    const metres = ruler.metresTo(lat, lon);
    if (metres <= MOVE_METRES.sameName && groups[group].callCount > 0)
      near.push({ group, name, metres });
  };
  groups.forEach(consider);
  for (const stop of stops) consider(stop, stop.group);
  near.sort((one, other) => one.metres - other.metres);

  const spelling = spellingOf(saved.name);
  const found =
    near.find(({ name, group }) => [name, groups[group].name].map(spellingOf).includes(spelling)) ??
    near.find(({ metres }) => metres <= MOVE_METRES.renamed);
  return found?.group ?? null;
}

/** The stop that a feed's id or a saved stop's id names. */
export function resolveStop(timetable: Stops, id: string): GroupIndex | null {
  const described = parsePlaceId(id);
  return described?.kind === 'stop'
    ? findGroupAgain(timetable, described)
    : findGroup(timetable, id);
}

export function resolvePlace(timetable: Stops, id: string): ResolvedPlace {
  const group = resolveStop(timetable, id);
  if (group !== null) return { place: stopPlace(timetable.groups[group]), group };

  const described = parsePlaceId(id);
  if (!described)
    throw new PlanningError(
      'unknown_place',
      'We do not know this place, so please search for it again.',
    );
  // A saved stop that has closed still says where the rider wants to be.
  return {
    place: described.kind === 'stop' ? { ...described, kind: 'address' } : described,
    group,
  };
}

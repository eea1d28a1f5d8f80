import { t, type Place } from '@halto/contract';
import { PlanningError } from '../errors';
import {
  allNames,
  shownName,
  type GroupIndex,
  type Stop,
  type StopGroup,
  type Timetable,
} from '../timetable/layout';
import { inRidersWords } from './barePoints';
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

export function stopPlace(stop: Stop | StopGroup): Place {
  return { id: stop.id, kind: 'stop', name: shownName(stop), lat: stop.lat, lon: stop.lon };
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
  const near: { group: GroupIndex; names: string[]; metres: number }[] = [];
  const consider = (stop: Stop | StopGroup, group: GroupIndex): void => {
    const metres = ruler.metresTo(stop.lat, stop.lon);
    if (metres <= MOVE_METRES.sameName && groups[group].callCount > 0)
      near.push({ group, names: [stop, groups[group]].flatMap(allNames), metres });
  };
  groups.forEach(consider);
  for (const stop of stops) consider(stop, stop.group);
  near.sort((one, other) => one.metres - other.metres);

  const spelling = spellingOf(saved.name);
  const found =
    near.find(({ names }) => names.map(spellingOf).includes(spelling)) ??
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
  if (!described) throw new PlanningError('unknown_place', t('planning.refusal.unknownPlace'));
  // A saved stop that has closed still says where the rider wants to be.
  return {
    place:
      described.kind === 'stop'
        ? { ...described, kind: 'address' }
        : inRidersWords(described, timetable.groups),
    group,
  };
}

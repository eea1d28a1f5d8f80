import { metresBetween } from '@halto/contract';
import { groupBy } from '../../groupBy';
import { PointIndex } from '../../streets';
import type { StopGroup, Timetable } from '../../timetable/layout';
import { MAIN_STATION_KEY } from '../text/query';
import { keyOf } from '../text/words';
import { NAME_WEIGHT, type NewEntry } from './EntryTable';
import { NO_TOWN, type Town, type TownIndex } from './gazetteer';
import {
  everydayName,
  isMainStationName,
  townOfStation,
  townPrefix,
  withoutPrefix,
} from './stopNames';
import { TownLocator, type TownClues } from './TownLocator';

export type Network = Pick<Timetable, 'stops' | 'groups' | 'lines'>;

interface PlacedStop {
  group: StopGroup;
  town: TownIndex;
  /** How its name says the town, if it does: "MA" in "MA Rathaus". */
  prefix: string;
  /** The rest of its name. */
  localName: string;
}

const QUIETEST_STOP_IMPORTANCE = 0.65;
/** How far from a town's middle a stop may be named after it. */
const TOWN_METRES = 15_000;
/** Words that riders add to a stop's name. */
const KIND_WORDS = {
  train: 'stop train railway station bahnhof asema dworzec',
  metro: 'stop metro subway underground station metroasema',
  ferry: 'stop ferry pier',
  other: 'stop bus tram haltestelle pysäkki przystanek',
};

/** The entries of some groups in their order, and the map's towns with what stop names add. */
export function stopEntries(
  groups: readonly StopGroup[],
  network: Network,
  clues: TownClues,
): { entries: NewEntry[]; towns: Town[] } {
  const towns = withStationTowns(clues.towns, groups);
  const stops = placeStops(groups, towns, new TownLocator(clues));
  const mainStations = findMainStations(stops, network);
  const mostCalls = groups.reduce((most, group) => Math.max(most, group.callCount), 0);

  for (const { town, prefix } of stops) {
    if (prefix && !towns[town].names.includes(prefix)) towns[town].names.push(prefix);
  }

  const entries = stops.map((stop): NewEntry => {
    const { name, lat, lon, callCount } = stop.group;
    const busyness = Math.sqrt(callCount / mostCalls);
    return {
      name,
      otherNames: otherNamesOf(stop, network, mainStations.get(stop)),
      category: KIND_WORDS[kindOf(stop.group, network)],
      importance: QUIETEST_STOP_IMPORTANCE + (1 - QUIETEST_STOP_IMPORTANCE) * busyness,
      town: stop.town,
      lat,
      lon,
    };
  });
  return { entries, towns };
}

/** "Worms Hbf" shows where Worms is, also on a map that does not. */
function withStationTowns(mapped: readonly Town[], groups: readonly StopGroup[]): Town[] {
  const towns = mapped.map(town => ({ ...town, names: [...town.names] }));

  for (const { name: station, lat, lon } of groups) {
    const name = townOfStation(station);
    const isKnown = (town: Town): boolean =>
      everydayName(town.names[0]) === name && metresBetween(town, { lat, lon }) < TOWN_METRES;
    if (name && !towns.some(isKnown)) towns.push({ names: [name], lat, lon, partOf: NO_TOWN });
  }
  return towns;
}

/** Where the map names no town, the stop's own name may. */
function placeStops(groups: readonly StopGroup[], towns: Town[], map: TownLocator): PlacedStop[] {
  const names = towns.map(town => everydayName(town.names[0]));
  const centres = PointIndex.of(towns);

  return groups.map(group => {
    const mapped = map.townAt(group);
    const candidates =
      mapped === NO_TOWN ? centres.within(group, TOWN_METRES).map(near => near.index) : [mapped];

    for (const town of candidates) {
      const prefix = townPrefix(group.name, names[town]);
      if (prefix) return { group, town, prefix, localName: withoutPrefix(group.name, prefix) };
    }
    return { group, town: mapped, prefix: '', localName: group.name };
  });
}

/**
 * The stops that are called a main station, with the weight of that name. A town with none has
 * the railway station that bears just its name, or else its busiest.
 */
function findMainStations(stops: PlacedStop[], network: Network): Map<PlacedStop, number> {
  const found = new Map<PlacedStop, number>();

  for (const inTown of groupBy(stops, stop => stop.town).values()) {
    const stations = inTown.filter(stop => kindOf(stop.group, network) === 'train');
    const called = inTown.filter(stop => isMainStationName(stop.localName));
    const namedAsTown = stations.find(stop => stop.localName === '');
    const standIn = namedAsTown ?? (called.length === 0 ? stations.at(0) : undefined);

    for (const stop of called) found.set(stop, NAME_WEIGHT.own);
    if (standIn) found.set(standIn, called.length > 0 ? NAME_WEIGHT.own : NAME_WEIGHT.category);
  }
  return found;
}

function otherNamesOf(
  { group, prefix, localName }: PlacedStop,
  { stops }: Network,
  asMainStation: number | undefined,
): NewEntry['otherNames'] {
  const codes = new Set(group.stops.flatMap(stop => stops[stop].code ?? []));
  const names: NewEntry['otherNames'] = [...codes].map(code => [keyOf(code), NAME_WEIGHT.alias]);

  if (prefix && localName) names.push([localName, NAME_WEIGHT.own]);
  if (asMainStation) names.push([MAIN_STATION_KEY, asMainStation]);
  return names;
}

function kindOf(group: StopGroup, { lines }: Network): keyof typeof KIND_WORDS {
  const kinds = ['train', 'metro', 'ferry'] as const;
  return kinds.find(kind => group.lines.some(line => lines[line].vehicle === kind)) ?? 'other';
}

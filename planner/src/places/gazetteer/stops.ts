import { metresBetween, type Point } from '@halto/contract';
import { PointIndex } from '../../streets';
import { allNames, type StopGroup, type Timetable } from '../../timetable/layout';
import { MAIN_STATION_KEY } from '../text/mainStation';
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
/** The words that riders add to a stop's name. */
const KIND_WORDS = {
  train: 'stop train railway station bahnhof asema dworzec',
  metro: 'stop metro subway underground station metroasema',
  ferry: 'stop ferry pier',
  other: 'stop bus tram haltestelle pysäkki przystanek',
};
const BUSLOADS_PER_TRAIN = 5;
/** Riders call a station such as "14 St-Union Sq" by either half. */
const HALF_NAME_WEIGHT = 0.95;

/** The entries of some groups in their order, and the map's towns with what stop names add. */
export function stopEntries(
  groups: readonly StopGroup[],
  network: Network,
  clues: TownClues,
): { entries: NewEntry[]; towns: Town[] } {
  const towns = withStationTowns(clues.towns, groups, network);
  const stops = placeStops(groups, towns, new TownLocator(clues));
  const mainStations = findMainStations(stops, towns, network);
  const mostRiders = groups.reduce((most, group) => Math.max(most, ridersAt(group, network)), 0);

  for (const { town, prefix } of stops) {
    if (prefix && !towns[town].names.includes(prefix)) towns[town].names.push(prefix);
  }

  const entries = stops.map((stop): NewEntry => {
    const { group, town } = stop;
    const asMainStation = mainStations.get(stop);
    const otherNames = otherNamesOf(stop, network);
    if (asMainStation) otherNames.push([MAIN_STATION_KEY, asMainStation]);
    if (asMainStation && town !== NO_TOWN)
      otherNames.push([everydayName(towns[town].names[0]), NAME_WEIGHT.own]);

    const busyness = Math.sqrt(ridersAt(group, network) / mostRiders);
    return {
      name: group.name,
      otherNames,
      category: KIND_WORDS[kindOf(group, network)],
      importance: QUIETEST_STOP_IMPORTANCE + (1 - QUIETEST_STOP_IMPORTANCE) * busyness,
      town,
      lat: group.lat,
      lon: group.lon,
    };
  });
  return { entries, towns };
}

/**
 * "Worms Hbf" shows where Worms is, also on a map that does not. It takes a railway station of that
 * name, or a bus stop "Am Hauptbahnhof" would found a town.
 */
function withStationTowns(
  mapped: readonly Town[],
  groups: readonly StopGroup[],
  network: Network,
): Town[] {
  const towns = mapped.map(town => ({ ...town, names: [...town.names] }));
  const stations = groups.filter(group => kindOf(group, network) === 'train');

  for (const group of groups) {
    const name = townOfStation(group.name);
    const isNear = (place: Point): boolean => metresBetween(place, group) < TOWN_METRES;
    if (!name || !stations.some(station => station.name.startsWith(name) && isNear(station)))
      continue;

    if (!towns.some(town => town.names[0].startsWith(name) && isNear(town)))
      towns.push({ names: [name], lat: group.lat, lon: group.lon, partOf: NO_TOWN });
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
 * The stops that are called a main station or bear just their town's name, with the weight of that
 * title. Where there is none, the busiest railway station stands in.
 */
function findMainStations(
  stops: PlacedStop[],
  towns: Town[],
  network: Network,
): Map<PlacedStop, number> {
  const stations = stops.filter(stop => kindOf(stop.group, network) === 'train');
  const found = new Map<PlacedStop, number>();
  for (const stop of stops) if (isMainStationName(stop.localName)) found.set(stop, NAME_WEIGHT.own);
  for (const stop of stations.filter(({ town }) => town !== NO_TOWN)) {
    const [town] = towns[stop.town].names;
    if (stop.localName === '' || namesOf(stop.group, network).includes(town))
      found.set(stop, NAME_WEIGHT.alias);
  }

  const settled = new Set(Array.from(found.keys(), stop => stop.town));
  if (stations.some(station => station.town !== NO_TOWN)) settled.add(NO_TOWN);
  for (const station of stations) {
    if (!settled.has(station.town)) found.set(station, NAME_WEIGHT.category);
    settled.add(station.town);
  }
  return found;
}

function otherNamesOf({ group, localName }: PlacedStop, network: Network): NewEntry['otherNames'] {
  const weighing = (names: string[], weight: number): NewEntry['otherNames'] =>
    names.filter(name => name && name !== group.name).map(name => [name, weight]);

  return [
    ...weighing([...new Set([localName, ...namesOf(group, network)])], NAME_WEIGHT.own),
    ...weighing(isTrain(kindOf(group, network)) ? localName.split(/[-/]/) : [], HALF_NAME_WEIGHT),
    ...weighing(codesOf(group, network).map(keyOf), NAME_WEIGHT.alias),
  ];
}

/** Its own and its platforms', in every language. */
function namesOf(group: StopGroup, { stops }: Network): string[] {
  return [group, ...group.stops.map(stop => stops[stop])].flatMap(allNames);
}

/** The codes on a stop's poles. Riders leave out the letters before a long number. */
function codesOf(group: StopGroup, { stops }: Network): string[] {
  const codes = group.stops.flatMap(stop => stops[stop].code ?? []);
  return [...new Set(codes.flatMap(code => [code, code.replace(/^\p{L}+(?=\d{4,}$)/u, '')]))];
}

/** In busloads, as if each line called equally often. */
function ridersAt(group: StopGroup, { lines }: Network): number {
  const trains = group.lines.filter(line => isTrain(lines[line].vehicle)).length;
  return group.callCount * (1 + ((BUSLOADS_PER_TRAIN - 1) * trains) / group.lines.length);
}

function isTrain(vehicle: string): boolean {
  return vehicle === 'train' || vehicle === 'metro';
}

function kindOf(group: StopGroup, { lines }: Network): keyof typeof KIND_WORDS {
  const kinds = ['train', 'metro', 'ferry'] as const;
  return kinds.find(kind => group.lines.some(line => lines[line].vehicle === kind)) ?? 'other';
}

import type { Line, ListedPlace, Place, Point } from '@halto/contract';
import type { StopGroup, Timetable } from '../timetable/layout';
import { addressName, type Gazetteer, type Poi, type Street, type TownLocator } from './gazetteer';
import { mapPlace } from './placeIds';
import { stopPlace } from './resolvePlace';
import { naturalOrder } from './text/words';

/** A row of a list, before the rider's position is known. */
export type Listing = Omit<ListedPlace, 'distanceMetres'>;

/** Something that can be searched for by name. */
export interface Entry extends Point {
  listing: Listing;
  aliases: readonly string[];
  town: string | null;
  /** From 0 to 1. */
  importance: number;
  address?: string | null;
  street?: Street;
}

const STREET_IMPORTANCE = 0.35;
const QUIETEST_STOP_IMPORTANCE = 0.65;

/** One entry for each stop group where something calls, busiest first. */
export function stopEntries(
  { groups, lines }: Pick<Timetable, 'groups' | 'lines'>,
  towns: TownLocator,
): Entry[] {
  const served = groups
    .filter(group => group.callCount > 0)
    .sort((a, b) => b.callCount - a.callCount);

  return served.map(group => {
    const town = towns.townAt(group);
    const busyness = Math.sqrt(group.callCount / served[0].callCount);
    return {
      lat: group.lat,
      lon: group.lon,
      listing: { ...listing(stopPlace(group), 'Stop', town), lines: linesAt(group, lines) },
      aliases: [],
      town,
      importance: QUIETEST_STOP_IMPORTANCE + (1 - QUIETEST_STOP_IMPORTANCE) * busyness,
    };
  });
}

export function streetEntry(street: Street): Entry {
  const { lat, lon, name, aliases, town } = street;
  const row = listing(mapPlace('address', name, street), 'Street', town);
  return { lat, lon, listing: row, aliases, town, importance: STREET_IMPORTANCE, street };
}

export function poiEntry(poi: Poi): Entry {
  const { lat, lon, name, aliases, town, importance, address } = poi;
  const locality = [address, town].filter(part => part && part !== name).join(', ');
  const row = listing(mapPlace('poi', name, poi), poi.category, locality || null);
  return { lat, lon, listing: row, aliases, town, importance, address };
}

export function houseListing({ houses, streets }: Gazetteer, house: number): Listing {
  const street = streets[houses.street[house]];
  const name = addressName(street.name, houses.number[house]);
  return listing(
    mapPlace('address', name, { lat: houses.lat[house], lon: houses.lon[house] }),
    'Address',
    street.town,
  );
}

export function listing(place: Place, category: string, locality: string | null): Listing {
  return { ...place, category, locality, lines: [] };
}

/** To riders, routes of one name are one line, even a tram and the bus that replaces it. */
function linesAt(group: StopGroup, lines: Timetable['lines']): Line[] {
  const railFirst = (line: Line): number => (line.mode === 'rail' ? 0 : 1);

  return group.lines
    .map(line => lines[line])
    .sort((a, b) => railFirst(a) - railFirst(b) || naturalOrder(a.name, b.name))
    .filter((line, at, sorted) => sorted.findIndex(({ name }) => name === line.name) === at)
    .map(({ name, mode, vehicle, color }) => ({ name, mode, vehicle, color }));
}

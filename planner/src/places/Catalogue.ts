import type { Line, ListedPlace, Place } from '@halto/contract';
import { lineName, type StopGroup, type Timetable, type TimetableLine } from '../timetable/layout';
import { addressName, NO_TOWN, type Category, type EntryIndex, type Gazetteer } from './gazetteer';
import { mapPlace } from './placeIds';
import { stopPlace } from './resolvePlace';
import { textAt } from './text/texts';
import { naturalOrder } from './text/words';

/** A row of a list, before the rider's position is known and its category is put into words. */
export type Listing = Omit<ListedPlace, 'distanceMetres' | 'category'> & { category: Category };

/** Writes out the gazetteer's entries and houses as riders read them. */
export class Catalogue {
  constructor(
    private readonly gazetteer: Gazetteer,
    private readonly timetable: Pick<Timetable, 'groups' | 'lines'>,
  ) {}

  entry(entry: EntryIndex): Listing {
    const { entries, texts, firstPoi, firstStop } = this.gazetteer;
    const town = this.townOf(entry);
    if (entry >= firstStop) {
      const group = this.groupOf(entry);
      return {
        ...listing(stopPlace(group), 'stop', town),
        lines: linesAt(group, this.timetable.lines).map(shownLine),
      };
    }

    const text = (column: Int32Array): string => textAt(texts, column[entry]);
    const name = text(entries.name);
    const address = addressName(text(entries.street), text(entries.houseNumber));
    const locality = [address, town].filter(part => part && part !== name).join(', ');
    const position = { lat: entries.lat[entry], lon: entries.lon[entry] };

    return listing(
      mapPlace(entry < firstPoi ? 'address' : 'poi', name, position),
      text(entries.category) as Category,
      locality || null,
    );
  }

  house(house: number): Listing {
    const { entries, houses, texts } = this.gazetteer;
    const street = houses.street[house];
    const name = addressName(
      textAt(texts, entries.name[street]),
      textAt(texts, houses.number[house]),
    );
    const position = { lat: houses.lat[house], lon: houses.lon[house] };

    return listing(mapPlace('address', name, position), 'address', this.townOf(street));
  }

  townOf(entry: EntryIndex): string | null {
    const { entries, towns, texts } = this.gazetteer;
    const town = entries.town[entry];
    return town === NO_TOWN ? null : textAt(texts, towns[town].names[0]);
  }

  groupOf(stop: EntryIndex): StopGroup {
    return this.timetable.groups[this.gazetteer.stopGroups[stop - this.gazetteer.firstStop]];
  }
}

export function listing(place: Place, category: Category, locality: string | null): Listing {
  return { ...place, category, locality, lines: [] };
}

/** To riders, routes of one name are one line, even a tram and the bus that replaces it. */
function linesAt(group: StopGroup, lines: Timetable['lines']): TimetableLine[] {
  const railFirst = (line: Line): number => (line.mode === 'rail' ? 0 : 1);

  return group.lines
    .map(line => lines[line])
    .sort((a, b) => railFirst(a) - railFirst(b) || naturalOrder(a.name, b.name))
    .filter((line, at, sorted) => sorted.findIndex(({ name }) => name === line.name) === at);
}

function shownLine(line: TimetableLine): Line {
  const { mode, vehicle, color } = line;
  return { name: lineName(line), mode, vehicle, color };
}

import type { Point } from '@halto/contract';
import { groupBy } from '../../groupBy';
import { Columns } from '../../gtfs/columns';
import type { MapFeature } from '../../osm';
import { sharedCopy } from '../../sharedArrays';
import { sharedColumns } from '../sharedColumns';
import { NO_TEXT, TextPool } from '../text/texts';
import { naturalOrder } from '../text/words';
import { aliasesIn, type Aliases, type Languages } from './aliases';
import type { NewEntry } from './EntryTable';
import type { Gazetteer, Houses } from './gazetteer';
import { splitNamesakes, type Trace } from './namesakes';
import { cellOf, mostCentral } from './points';
import type { TownLocator } from './TownLocator';

export interface Streets extends Pick<Gazetteer, 'firstHouse' | 'houses'> {
  streets: NewEntry[];
}

const STREET_IMPORTANCE = 0.35;
const NO_DESTINATION = /^(motorway|platform|bus_stop|corridor|elevator|proposed|abandoned|razed)/;

/** Gathers the ways and houses that bear a street's name, and makes streets of them. */
export class StreetCollector {
  private readonly names = new TextPool();
  private readonly numbers = new TextPool();
  private readonly towns = new TextPool();
  private readonly aliases: Aliases[] = [[]];
  /** The first four columns point into the lists above. */
  private readonly traces = new Columns(rows => ({
    name: new Int32Array(rows),
    number: new Uint32Array(rows),
    town: new Int32Array(rows),
    aliases: new Int32Array(rows),
    lat: new Float64Array(rows),
    lon: new Float64Array(rows),
  }));
  private readonly houses = new Columns<Houses>(rows => ({
    number: new Int32Array(rows),
    street: new Int32Array(rows),
    lat: new Float64Array(rows),
    lon: new Float64Array(rows),
  }));

  constructor(
    private readonly pool: TextPool,
    private readonly languages: Languages,
  ) {}

  add(feature: MapFeature): void {
    const { name, highway, public_transport, 'addr:housenumber': numbers } = feature.tags;

    if (numbers) this.addHouses(numbers, feature);
    if (name && highway && !public_transport && !NO_DESTINATION.test(highway))
      this.addWay(name, feature);
  }

  finish(towns: TownLocator): Streets {
    const firstTrace = this.sortTraces();
    const streets: NewEntry[] = [];
    const firstHouse = [0];

    this.names.texts.forEach((name, id) => {
      const namesakes = this.tracesBetween(firstTrace[id], firstTrace[id + 1]);

      for (const [{ town }, traces] of splitNamesakes(namesakes, towns)) {
        const onWay = traces.filter(trace => !trace.houseNumber);
        const { lat, lon } = mostCentral(onWay.length > 0 ? onWay : traces);
        const aliases = onWay.filter(way => way.aliases.length > 0).flatMap(way => way.aliases);
        const otherNames = this.languages.otherNames(name, aliases);

        if (traces.length > onWay.length)
          this.listHouses(streets.length, traces.slice(onWay.length));
        firstHouse.push(this.houses.length);
        streets.push({
          name,
          otherNames,
          category: 'street',
          importance: STREET_IMPORTANCE,
          town,
          lat,
          lon,
        });
      }
    });

    const houses = sharedColumns(this.houses.arrays, this.houses.length);
    return { streets, houses, firstHouse: sharedCopy(Int32Array, firstHouse) };
  }

  private addHouses(numbers: string, { tags, lat, lon }: MapFeature): void {
    const street = this.names.idOf(tags['addr:street'] ?? tags['addr:place']);
    if (street === NO_TEXT) return;

    for (const number of numbers.split(/[;,]/)) {
      if (!/\d/.test(number)) continue;
      const row = this.addTrace(street, { lat, lon });
      this.traces.arrays.number[row] = this.numbers.idOf(number.trim());
      this.traces.arrays.town[row] = this.towns.idOf(tags['addr:city']);
    }
  }

  private addWay(name: string, { tags, lines }: MapFeature): void {
    if (lines.length === 0) return;

    const aliases = aliasesIn(tags);
    const street = this.names.idOf(name);
    const listed = aliases.length > 0 ? this.aliases.push(aliases) - 1 : 0;
    this.languages.noteStreet(aliases);

    for (const line of lines) {
      for (const point of onePerCell(line)) {
        const row = this.addTrace(street, point);
        this.traces.arrays.aliases[row] = listed;
      }
    }
  }

  private addTrace(street: number, { lat, lon }: Point): number {
    const row = this.traces.addRow();
    this.traces.arrays.name[row] = street;
    this.traces.arrays.lat[row] = lat;
    this.traces.arrays.lon[row] = lon;
    return row;
  }

  /** By name, then the ways, then the houses in order. */
  private sortTraces(): Int32Array {
    const ranks = new Uint32Array(this.numbers.texts.length);
    this.numbers.texts
      .toSorted(naturalOrder)
      .forEach((number, rank) => (ranks[this.numbers.idOf(number)] = rank));

    const { name, number } = this.traces.arrays;
    const ranked = number.subarray(0, this.traces.length).map(id => ranks[id]);
    return this.traces.sort(name, ranked, this.names.texts.length);
  }

  private tracesBetween(first: number, end: number): Trace[] {
    const { number, town, aliases, lat, lon } = this.traces.arrays;
    const traces: Trace[] = [];

    for (let row = first; row < end; row++) {
      traces.push({
        houseNumber: this.numbers.texts[number[row]],
        addressedTown: this.towns.texts[town[row]],
        aliases: this.aliases[aliases[row]],
        lat: lat[row],
        lon: lon[row],
      });
    }
    return traces;
  }

  private listHouses(street: number, traces: Trace[]): void {
    groupBy(traces, trace => trace.houseNumber).forEach((doors, number) => {
      const { lat, lon } = mostCentral(doors);
      const row = this.houses.addRow();
      this.houses.arrays.number[row] = this.pool.idOf(number);
      this.houses.arrays.street[row] = street;
      this.houses.arrays.lat[row] = lat;
      this.houses.arrays.lon[row] = lon;
    });
  }
}

/** The middle node of each stretch that stays within a cell. */
function onePerCell(line: readonly Point[]): Point[] {
  const kept: Point[] = [];
  for (let first = 0, end = 1; end <= line.length; end++) {
    if (end < line.length && cellOf(line[end]) === cellOf(line[first])) continue;
    kept.push(line[(first + end) >> 1]);
    first = end;
  }
  return kept;
}

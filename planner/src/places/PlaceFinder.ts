import {
  currentLanguage,
  metresBetween,
  NEARBY_STOP_METRES,
  t,
  type BoundingBox,
  type Language,
  type ListedPlace,
  type Place,
  type Point,
} from '@halto/contract';
import { PointIndex, StreetNames, type StreetNetwork } from '../streets';
import { shownName, type StopGroup, type Timetable } from '../timetable/layout';
import { getOrCompute } from '../timetable/lists';
import { barePoint } from './barePoints';
import { Catalogue, listing, type Listing } from './Catalogue';
import type { Category, Gazetteer } from './gazetteer';
import { mapPlace } from './placeIds';
import { tellApart, type FindLandmarks } from './tellApart';
import { typedPoint } from './text/query';
import { TextSearch } from './TextSearch';

export interface PlaceQuery extends Partial<Point> {
  q: string;
  kind?: Place['kind'];
}

const MAX_STOPS_IN_BOX = 200;
/** How near each kind of thing must be to lend a map point its name. */
const NAMING_METRES = { house: 50, poi: 50, street: 100 };
/** How near something in a known town must be to say that a point is in it, or in its area. */
const TOWN_METRES = { within: 1000, area: 10_000 };
/** A weaker pull than the busiest stop has from this far names no area. */
const PULL_METRES = 20_000;

/** Answers all that riders ask about places. */
export class PlaceFinder {
  private readonly catalogue: Catalogue;
  private readonly streetNames: StreetNames;
  /** Busiest first. */
  private readonly stops: StopGroup[];
  private readonly stopsInTowns: (Point & { callCount: number; town: string })[];
  private readonly stopRows: Partial<Record<Language, Map<number, Listing>>> = {};
  private readonly near: Record<'stops' | 'stopsInTowns' | 'entries' | 'houses', PointIndex>;
  private readonly text: TextSearch;

  constructor(
    private readonly gazetteer: Gazetteer,
    timetable: Pick<Timetable, 'groups' | 'lines'>,
    streets: StreetNetwork,
  ) {
    this.catalogue = new Catalogue(gazetteer, timetable);
    this.streetNames = new StreetNames(streets);
    this.stops = Array.from(gazetteer.stopGroups, group => timetable.groups[group]);
    this.stopsInTowns = this.stops.flatMap(({ lat, lon, callCount }, stop) => {
      const town = this.catalogue.townOf(gazetteer.firstStop + stop);
      return town ? { lat, lon, callCount, town } : [];
    });
    this.near = {
      stops: PointIndex.of(this.stops),
      stopsInTowns: PointIndex.of(this.stopsInTowns),
      entries: new PointIndex(gazetteer.entries, gazetteer.trees.entries),
      houses: new PointIndex(gazetteer.houses, gazetteer.trees.houses),
    };
    this.text = new TextSearch(gazetteer, this.catalogue, this.stops.at(0));
  }

  search({ q, lat, lon, kind }: PlaceQuery): ListedPlace[] {
    const position = lat === undefined || lon === undefined ? null : { lat, lon };
    const point = typedPoint(q);
    const rows = point
      ? [this.nameOf(point)].filter(row => !kind || row.kind === kind)
      : this.text.find(q, position, kind);

    const placed = rows.map(row => ({ ...row, locality: row.locality ?? this.areaOf(row) }));
    return seenFrom(position, tellApart(placed, this.landmarksNear));
  }

  /** First the very point under the best name for it, then the stop there, if there is one. */
  reverse(point: Point): ListedPlace[] {
    const stops = this.near.stops.nearest(point, NAMING_METRES.street, 1);
    return seenFrom(point, [this.nameOf(point), ...stops.map(({ index }) => this.stopRow(index))]);
  }

  nearbyStops(point: Point): ListedPlace[] {
    const rows = this.near.stops
      .within(point, NEARBY_STOP_METRES)
      .map(({ index }) => this.stopRow(index));
    return seenFrom(point, rows);
  }

  stopsInBox(box: BoundingBox): ListedPlace[] {
    const rows = this.near.stops
      .inBox(box)
      .sort((a, b) => a - b)
      .slice(0, MAX_STOPS_IN_BOX)
      .map(index => this.stopRow(index));
    return seenFrom(null, rows);
  }

  private stopRow(stop: number): Listing {
    const rows = (this.stopRows[currentLanguage()] ??= new Map<number, Listing>());
    return getOrCompute(rows, stop, () => this.catalogue.entry(this.gazetteer.firstStop + stop));
  }

  private readonly landmarksNear: FindLandmarks = (point, maxMetres, count) =>
    this.near.stops
      .nearest(point, maxMetres, count)
      .map(({ index, metres }) => ({ name: shownName(this.stops[index]), metres }));

  private nameOf(point: Point): Listing {
    const [house] = this.near.houses.nearest(point, NAMING_METRES.house, 1);
    if (house) return movedTo(point, this.catalogue.house(house.index));

    const { firstPoi, firstStop } = this.gazetteer;
    const poi = this.near.entries
      .within(point, NAMING_METRES.poi)
      .find(({ index }) => index >= firstPoi && index < firstStop);
    if (poi) return movedTo(point, this.catalogue.entry(poi.index));

    const street = this.streetNames.nearest(point, NAMING_METRES.street);
    const [stop] = this.near.stops.nearest(point, NEARBY_STOP_METRES, 1);
    const [neighbour] = this.near.entries.nearest(point, TOWN_METRES.within, 1);
    return listing(
      street
        ? mapPlace('address', street, point)
        : barePoint(point, stop && this.stops[stop.index]),
      street ? 'street' : 'place',
      neighbour ? this.catalogue.townOf(neighbour.index) : null,
    );
  }

  /** For a place in no known town: the town whose stops pull hardest, by their calls and distance. */
  private areaOf(place: Listing): string | null {
    let area: string | null = null;
    let strongest = (this.stops.at(0)?.callCount ?? 0) / PULL_METRES ** 2;

    for (const { index, metres } of this.near.stopsInTowns.within(place, TOWN_METRES.area)) {
      const { callCount, town } = this.stopsInTowns[index];
      const pull = callCount / metres ** 2;
      if (pull > strongest) [area, strongest] = [town, pull];
    }
    return area && area !== place.name ? t('planning.locality.area', { town: area }) : null;
  }
}

function movedTo(point: Point, { kind, name, category, locality }: Listing): Listing {
  return listing(mapPlace(kind === 'poi' ? kind : 'address', name, point), category, locality);
}

function seenFrom(position: Point | null, rows: Listing[]): ListedPlace[] {
  // A map's two hundred stops need one word.
  const words = new Map<Category, string>();

  return rows.map(row => ({
    ...row,
    category: getOrCompute(words, row.category, () => t(`planning.category.${row.category}`)),
    categoryCode: row.category,
    distanceMetres: position && Math.round(metresBetween(position, row)),
  }));
}

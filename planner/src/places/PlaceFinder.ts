import {
  metresBetween,
  NEARBY_STOP_METRES,
  UNNAMED_POINT,
  type BoundingBox,
  type ListedPlace,
  type Place,
  type Point,
} from '@halto/contract';
import { PointIndex, StreetNames, type StreetNetwork } from '../streets';
import type { Timetable } from '../timetable/layout';
import {
  houseListing,
  listing,
  poiEntry,
  stopEntries,
  streetEntry,
  type Entry,
  type Listing,
} from './catalogue';
import { TownLocator, type Gazetteer } from './gazetteer';
import { mapPlace } from './placeIds';
import { placeByStation, tellApart, type FindLandmarks } from './tellApart';
import { typedPoint } from './text/query';
import { TextSearch } from './TextSearch';

interface PlaceQuery extends Partial<Point> {
  q: string;
  kind?: Place['kind'];
}

const MAX_STOPS_IN_BOX = 200;
/** How near each kind of thing must be to lend a map point its name. */
const NAMING_METRES = { house: 50, poi: 50, street: 100 };

/** Answers all that riders ask about places. It builds its indexes once, so make one and keep it. */
export class PlaceFinder {
  private readonly towns: TownLocator;
  private readonly streetNames: StreetNames;
  /** Busiest first. */
  private readonly stops: Entry[];
  private readonly pois: Entry[];
  private readonly near: Record<'stops' | 'pois' | 'houses', PointIndex>;
  private readonly landmarksNear: FindLandmarks;
  private readonly stationsNear: FindLandmarks;
  private readonly text: TextSearch;

  constructor(
    private readonly gazetteer: Gazetteer,
    timetable: Pick<Timetable, 'groups' | 'lines'>,
    streets: StreetNetwork,
  ) {
    this.towns = new TownLocator(gazetteer);
    this.streetNames = new StreetNames(streets);
    this.stops = stopEntries(timetable, this.towns);
    this.pois = gazetteer.pois.map(poiEntry);
    this.near = {
      stops: PointIndex.of(this.stops),
      pois: PointIndex.of(this.pois),
      houses: new PointIndex(gazetteer.houses),
    };

    const stations = this.stops.filter(isRailwayStation);
    this.landmarksNear = landmarksAmong(this.stops, this.near.stops);
    this.stationsNear = landmarksAmong(stations, PointIndex.of(stations));

    const entries = [...this.stops, ...gazetteer.streets.map(streetEntry), ...this.pois];
    this.text = new TextSearch(entries, gazetteer, this.stops.at(0));
  }

  search({ q, lat, lon, kind }: PlaceQuery): ListedPlace[] {
    const position = lat === undefined || lon === undefined ? null : { lat, lon };
    const point = typedPoint(q);
    const rows = point
      ? [this.nameOf(point)].filter(row => !kind || row.kind === kind)
      : this.text.find(q, position, kind);

    const placed = rows.map(row => placeByStation(row, this.stationsNear));
    return tellApart(placed, this.landmarksNear).map(row => seenFrom(position, row));
  }

  /** First the very point under the best name for it, then the stop there, if there is one. */
  reverse(point: Point): ListedPlace[] {
    const stops = this.near.stops.nearest(point, NAMING_METRES.street, 1);
    return [this.nameOf(point), ...stops.map(({ index }) => this.stops[index].listing)].map(row =>
      seenFrom(point, row),
    );
  }

  nearbyStops(point: Point): ListedPlace[] {
    return this.near.stops
      .within(point, NEARBY_STOP_METRES)
      .map(({ index }) => seenFrom(point, this.stops[index].listing));
  }

  stopsInBox(box: BoundingBox): ListedPlace[] {
    return this.near.stops
      .inBox(box)
      .sort((a, b) => a - b)
      .slice(0, MAX_STOPS_IN_BOX)
      .map(index => seenFrom(null, this.stops[index].listing));
  }

  private nameOf(point: Point): Listing {
    const [house] = this.near.houses.nearest(point, NAMING_METRES.house, 1);
    if (house) {
      const { name, category, locality } = houseListing(this.gazetteer, house.index);
      return listing(mapPlace('address', name, point), category, locality);
    }

    const [poi] = this.near.pois.nearest(point, NAMING_METRES.poi, 1);
    if (poi) {
      const { name, category, locality } = this.pois[poi.index].listing;
      return listing(mapPlace('poi', name, point), category, locality);
    }

    const street = this.streetNames.nearest(point, NAMING_METRES.street);
    const [stop] = this.landmarksNear(point, NEARBY_STOP_METRES, 1);
    const name = street ?? (stop ? `Near ${stop.name}` : UNNAMED_POINT);
    return listing(
      mapPlace('address', name, point),
      street ? 'Street' : 'Place',
      this.towns.townAt(point),
    );
  }
}

function isRailwayStation(stop: Entry): boolean {
  return stop.listing.lines.some(line => line.vehicle === 'train');
}

function landmarksAmong(stops: readonly Entry[], positions: PointIndex): FindLandmarks {
  return (point, maxMetres, count) =>
    positions
      .nearest(point, maxMetres, count)
      .map(({ index, metres }) => ({ name: stops[index].listing.name, metres }));
}

function seenFrom(position: Point | null, row: Listing): ListedPlace {
  return { ...row, distanceMetres: position && Math.round(metresBetween(position, row)) };
}

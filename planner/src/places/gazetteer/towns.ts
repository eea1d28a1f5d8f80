import type { Point } from '@halto/contract';
import { groupBy } from '../../groupBy';
import type { MapFeature } from '../../osm';
import { sharedCopy } from '../../sharedArrays';
import { PointIndex } from '../../streets';
import type { Gazetteer, Town } from './gazetteer';
import { mostCentral, positionColumns } from './points';

type Towns = Pick<Gazetteer, 'towns' | 'townMarks'>;

const CITY_RADIUS_METRES = 8000;
const RADIUS_METRES = new Map([
  ['city', CITY_RADIUS_METRES],
  ['town', 5000],
  ['village', 2000],
  ['hamlet', 500],
]);
/** An address this near a point says which town the point is in. */
const MARK_METRES = 600;
/** Several addresses vote, since a single one may be misspelt. */
const VOTERS = 3;

export function collectTowns(features: readonly MapFeature[]): Towns {
  const towns = features.flatMap(({ tags: { name, place = '' }, lat, lon }): Town[] => {
    const radiusMetres = RADIUS_METRES.get(place);
    return name && radiusMetres ? [{ name, lat, lon, radiusMetres }] : [];
  });

  const addressed = features.filter(({ tags }) => tags['addr:city']);
  const marks = [...groupBy(addressed, ({ tags }) => tags['addr:city'] ?? '')].flatMap(
    ([name, spots]) => {
      let town = towns.findIndex(known => known.name === name);
      if (town < 0) town = towns.push({ name, ...mostCentral(spots), radiusMetres: 0 }) - 1;
      return spots.map(({ lat, lon }) => ({ town, lat, lon }));
    },
  );

  const town = sharedCopy(
    Int32Array,
    marks.map(mark => mark.town),
  );
  return { towns, townMarks: { town, ...positionColumns(marks) } };
}

/** Names the town of a point. Extracts rarely hold whole boundaries, so it does without them. */
export class TownLocator {
  private readonly marks: PointIndex;
  private readonly centres: PointIndex;

  constructor(private readonly known: Towns) {
    this.marks = new PointIndex(known.townMarks);
    this.centres = PointIndex.of(known.towns);
  }

  townAt(point: Point): string | null {
    const town = this.byAddresses(point) ?? this.byCentres(point);
    return town === undefined ? null : this.known.towns[town].name;
  }

  private byAddresses(point: Point): number | undefined {
    const votes = this.marks
      .nearest(point, MARK_METRES, VOTERS)
      .map(({ index }) => this.known.townMarks.town[index]);
    return votes.find((town, at) => votes.includes(town, at + 1)) ?? votes.at(0);
  }

  private byCentres(point: Point): number | undefined {
    return this.centres
      .within(point, CITY_RADIUS_METRES)
      .map(({ index, metres }) => ({ index, share: metres / this.known.towns[index].radiusMetres }))
      .filter(({ share }) => share <= 1)
      .sort((a, b) => a.share - b.share)
      .at(0)?.index;
  }
}

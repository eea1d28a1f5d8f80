import type { Point } from '@halto/contract';
import { PointIndex } from '../../streets';
import { getOrCompute } from '../../timetable/lists';
import { OutlineIndex, type Outline } from './boundaries';
import { NO_TOWN, type Town, type TownIndex } from './gazetteer';
import { cellOf } from './points';

/** What a map says about its towns, surest first. */
export interface TownClues {
  towns: Town[];
  /** Smallest unit first. */
  boundaries: { town: TownIndex; outline: Outline }[];
  /** By cell: the town that most addresses in it, or else close to it, name. */
  addressed: Map<number, TownIndex>;
  /** The nodes of settlements, with how far each is taken to spread. */
  centres: (Point & { town: TownIndex; radiusMetres: number })[];
}

export const CITY_RADIUS_METRES = 8000;

/** Names the town of a point. */
export class TownLocator {
  private readonly outlines: OutlineIndex;
  private readonly centres: PointIndex;
  private readonly byName: Map<string, TownIndex>;
  private readonly nearCentre = new Map<number, TownIndex>();

  constructor(private readonly clues: TownClues) {
    this.outlines = new OutlineIndex(clues.boundaries.map(boundary => boundary.outline));
    this.centres = PointIndex.of(clues.centres);
    this.byName = new Map(
      clues.towns.map(({ names }, town) => [names[0], town] as const).reverse(),
    );
  }

  /** `addressed` is the town in the point's own address. */
  townAt(point: Point, addressed = ''): TownIndex {
    const boundary = this.outlines.firstAround(point);
    if (boundary !== undefined) return this.clues.boundaries[boundary].town;

    const cell = cellOf(point);
    return (
      this.byName.get(addressed) ??
      this.clues.addressed.get(cell) ??
      getOrCompute(this.nearCentre, cell, () => this.byCentres(point))
    );
  }

  private byCentres(point: Point): TownIndex {
    const { centres } = this.clues;
    const nearest = this.centres
      .within(point, CITY_RADIUS_METRES)
      .map(({ index, metres }) => ({ index, share: metres / centres[index].radiusMetres }))
      .filter(({ share }) => share <= 1)
      .sort((a, b) => a.share - b.share)
      .at(0);
    return nearest ? centres[nearest.index].town : NO_TOWN;
  }
}

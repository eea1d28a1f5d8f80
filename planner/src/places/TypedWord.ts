import { NO_TOWN, Ruler, type EntryIndex, type Gazetteer, type TownIndex } from './gazetteer';
import { VAGUE_QUALITY, type WordMatches } from './text/matchWord';

interface NamedTown {
  quality: number;
  partOf: TownIndex;
  middle: Ruler;
  reachMetres: number;
}

const FIRST_STREET: EntryIndex = 0;
const DETAIL_WEIGHT = 0.6;
const REACH_METRES = { town: 12_000, district: 2000 };
/** A word that begins more towns than this names none of them yet. */
const MOST_NAMED_TOWNS = 4;

/** How one typed word fits the names of entries, their details and their towns. */
export class TypedWord {
  /** The most that it fits any entry by its town or details. */
  readonly bestBesideName: number;
  /** Beside its name, a street has only its town and the word "street". */
  readonly mayDescribeStreet: boolean;
  /** By town, from 0 to 1. */
  private readonly inTowns: Float32Array;
  private readonly namedTowns: NamedTown[];

  constructor(
    private readonly gazetteer: Gazetteer,
    readonly inTexts: WordMatches,
  ) {
    const { towns } = gazetteer;
    this.inTowns = new Float32Array(towns.length);

    let best = VAGUE_QUALITY;
    towns.forEach(({ names }, town) => {
      for (const name of names) {
        const quality = this.inTexts.quality[name];
        if (quality > Math.max(VAGUE_QUALITY, this.inTowns[town])) this.inTowns[town] = quality;
        best = Math.max(best, quality);
      }
    });

    this.bestBesideName = Math.max(best, DETAIL_WEIGHT);
    this.mayDescribeStreet = best > VAGUE_QUALITY || this.asDetail(FIRST_STREET) > 0;

    const named = towns.filter((_, town) => this.inTowns[town] === best);
    this.namedTowns = (named.length > MOST_NAMED_TOWNS ? [] : named).map(town => ({
      quality: best,
      partOf: town.partOf,
      middle: new Ruler(town),
      reachMetres: town.partOf === NO_TOWN ? REACH_METRES.town : REACH_METRES.district,
    }));
  }

  /** As the entry's kind or address, which may be typed but is no part of its name. */
  asDetail(entry: EntryIndex): number {
    const { category, street, houseNumber } = this.gazetteer.entries;
    const { quality } = this.inTexts;
    return (
      DETAIL_WEIGHT *
      Math.max(quality[category[entry]], quality[street[entry]], quality[houseNumber[entry]])
    );
  }

  asOwnTown(entry: EntryIndex): number {
    const town = this.gazetteer.entries.town[entry];
    return town === NO_TOWN ? 0 : this.inTowns[town];
  }

  /** As a town or district that the entry may lie in or, if `acrossBorder`, is known to lie beside. */
  asNearTown(entry: EntryIndex, acrossBorder: boolean): number {
    const { town, lat, lon } = this.gazetteer.entries;
    let best = 0;

    for (const { quality, partOf, middle, reachMetres } of this.namedTowns) {
      if (acrossBorder === (town[entry] === NO_TOWN || town[entry] === partOf)) continue;
      best = Math.max(best, quality * (1 - middle.metresTo(lat[entry], lon[entry]) / reachMetres));
    }
    return acrossBorder ? best / 2 : best;
  }
}

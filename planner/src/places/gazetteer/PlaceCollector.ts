import type { MapFeature } from '../../osm';
import { PointIndex } from '../../streets';
import { groupBy } from '../../groupBy';
import { TextPool } from '../text/texts';
import { Languages } from './aliases';
import { EntryTable, type EntryRows } from './EntryTable';
import type { Gazetteer } from './gazetteer';
import { PoiCollector } from './PoiCollector';
import { StreetCollector } from './StreetCollector';
import { TownCollector } from './TownCollector';
import { TownLocator, type TownClues } from './TownLocator';

/** The map's share of a gazetteer, as data that can pass between threads. */
export interface MapPlaces extends Pick<Gazetteer, 'firstPoi' | 'firstHouse' | 'houses'> {
  texts: string[];
  rows: EntryRows;
  houseTree: Uint8Array;
  townClues: TownClues;
}

/** Takes a map's features as they are read, and keeps only what place search needs. */
export class PlaceCollector {
  private readonly pool = new TextPool();
  private readonly languages = new Languages();
  private readonly towns = new TownCollector();
  private readonly streets = new StreetCollector(this.pool, this.languages);
  private readonly pois = new PoiCollector();

  add(feature: MapFeature): void {
    const { tags } = feature;
    if (!tags.name && !tags['addr:housenumber'] && !tags['addr:city']) return;

    this.towns.add(feature);
    this.streets.add(feature);
    this.pois.add(feature);
  }

  finish(): MapPlaces {
    const townClues = this.towns.finish(this.languages);
    const towns = new TownLocator(townClues);
    const table = new EntryTable(this.pool);

    const { streets, houses, firstHouse } = this.streets.finish(towns);
    for (const street of streets) table.add(street);

    // A square is often mapped both as a place and as a street.
    const byName = groupBy(streets, street => street.name);
    for (const poi of this.pois.finish(towns, this.languages)) {
      const namesakes = poi.category === 'square' ? byName.get(poi.name) : undefined;
      if (!namesakes?.some(street => street.town === poi.town)) table.add(poi);
    }

    return {
      texts: this.pool.texts,
      rows: table.rows(),
      firstPoi: streets.length,
      firstHouse,
      houses,
      houseTree: new PointIndex(houses).packed,
      townClues,
    };
  }
}

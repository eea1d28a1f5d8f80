import { getOrCompute } from '../../timetable/lists';
import type { MapFeature } from '../../osm';
import { aliasesIn, type Aliases, type Languages } from './aliases';
import { categorise } from './categories';
import { NAME_WEIGHT, type NewEntry } from './EntryTable';
import { forEachPairWithin } from './points';
import type { TownLocator } from './TownLocator';

interface Poi extends Omit<NewEntry, 'name' | 'otherNames' | 'town'> {
  aliases: Aliases;
  addressedTown?: string;
}

/** One place is often mapped several times: as a point, a building and its grounds. */
const SAME_PLACE_METRES = 150;

export class PoiCollector {
  private readonly byName = new Map<string, Poi[]>();

  add(feature: MapFeature): void {
    const { tags } = feature;
    const kind = tags.name && categorise(tags);
    if (!tags.name || !kind) return;

    const street = tags['addr:street'];
    getOrCompute(this.byName, tags.name, () => []).push({
      category: kind.category,
      importance: kind.importance,
      aliases: aliasesIn(tags),
      street,
      houseNumber: street && tags['addr:housenumber'],
      addressedTown: tags['addr:city'],
      lat: feature.lat,
      lon: feature.lon,
    });
  }

  *finish(towns: TownLocator, languages: Languages): Generator<NewEntry> {
    for (const [name, namesakes] of this.byName) {
      for (const poi of withoutDoubles(namesakes)) {
        const otherNames = languages.otherNames(name, poi.aliases);
        otherNames.push([poi.category, NAME_WEIGHT.category]);
        yield { name, otherNames, town: towns.townAt(poi, poi.addressedTown), ...poi };
      }
    }
  }
}

function withoutDoubles(namesakes: Poi[]): Set<Poi> {
  const kept = new Set(namesakes);

  forEachPairWithin(namesakes, SAME_PLACE_METRES, (one, other) => {
    if (!kept.has(one) || !kept.has(other)) return;

    const [main, double] = other.importance > one.importance ? [other, one] : [one, other];
    if (!main.street) [main.street, main.houseNumber] = [double.street, double.houseNumber];
    main.aliases = [...main.aliases, ...double.aliases];
    kept.delete(double);
  });
  return kept;
}

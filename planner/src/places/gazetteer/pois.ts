import { metresBetween } from '@halto/contract';
import { groupBy } from '../../groupBy';
import type { MapFeature } from '../../osm';
import type { AliasReader } from './aliases';
import { categorise } from './categories';
import { addressName, type Poi } from './gazetteer';
import type { TownLocator } from './towns';

/** One place is often mapped several times: as a point, a building and its grounds. */
const SAME_PLACE_METRES = 150;

export function collectPois(
  features: readonly MapFeature[],
  towns: TownLocator,
  aliasesOf: AliasReader,
): Poi[] {
  const pois = features.flatMap(({ tags, lat, lon }): Poi[] => {
    const { name, 'addr:street': street, 'addr:housenumber': houseNumber } = tags;
    const kind = name && categorise(tags);
    if (!kind) return [];

    const address = street && houseNumber ? addressName(street, houseNumber) : (street ?? null);
    return [
      {
        name,
        aliases: aliasesOf(tags),
        ...kind,
        address,
        town: towns.townAt({ lat, lon }),
        lat,
        lon,
      },
    ];
  });

  return [...groupBy(pois, poi => poi.name).values()].flatMap(withoutDoubles);
}

function withoutDoubles(namesakes: Poi[]): Poi[] {
  const kept: Poi[] = [];
  for (const poi of namesakes.sort((a, b) => b.importance - a.importance)) {
    const same = kept.find(other => metresBetween(other, poi) < SAME_PLACE_METRES);
    if (same) {
      same.address ??= poi.address;
      same.aliases = [...new Set([...same.aliases, ...poi.aliases])];
    } else {
      kept.push(poi);
    }
  }
  return kept;
}

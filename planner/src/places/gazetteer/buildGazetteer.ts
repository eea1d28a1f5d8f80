import type { OsmMap, Tags } from '../../osm';
import { aliasReader } from './aliases';
import type { Gazetteer, Poi, Street } from './gazetteer';
import { collectPois } from './pois';
import { collectStreets } from './streets';
import { collectTowns, TownLocator } from './towns';

const NO_DESTINATION = /^(motorway|platform|bus_stop|corridor|elevator|proposed|abandoned|razed)/;

export function buildGazetteer(map: OsmMap | null): Gazetteer {
  const features = map?.features ?? [];
  const namedWays = map?.ways.filter(way => isNamedStreet(way.tags)) ?? [];

  const towns = collectTowns(features);
  const locator = new TownLocator(towns);
  const aliasesOf = aliasReader(namedWays);

  const { streets, houses } = collectStreets(namedWays, features, locator, aliasesOf);
  const streetNames = new Set(streets.map(fullName));
  // A square is often mapped both as a place and as a street.
  const pois = collectPois(features, locator, aliasesOf).filter(
    poi => poi.category !== 'Square' || !streetNames.has(fullName(poi)),
  );

  return { ...towns, streets, houses, pois };
}

function fullName({ name, town }: Street | Poi): string {
  return `${name}, ${town}`;
}

function isNamedStreet({ name, highway, public_transport }: Tags): boolean {
  return Boolean(name && highway && !NO_DESTINATION.test(highway) && !public_transport);
}

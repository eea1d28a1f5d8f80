import type { OsmMap, Tags } from '../../osm';
import { aliasReader } from './aliases';
import type { Gazetteer } from './gazetteer';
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

  return {
    ...towns,
    ...collectStreets(namedWays, features, locator, aliasesOf),
    pois: collectPois(features, locator, aliasesOf),
  };
}

function isNamedStreet({ name, highway, public_transport }: Tags): boolean {
  return Boolean(name && highway && !NO_DESTINATION.test(highway) && !public_transport);
}

import type { MapWay, Tags } from '../../osm';

export type AliasReader = (tags: Tags) => string[];

const OTHER_NAME_KEYS = ['alt_name', 'short_name', 'official_name', 'loc_name', 'name:en'];
/** A language that this share of the streets has names in is spoken in the region. */
const LOCAL_LANGUAGE_SHARE = 0.1;

export function aliasReader(namedWays: readonly MapWay[]): AliasReader {
  const uses = new Map<string, number>();
  for (const key of namedWays.flatMap(way => Object.keys(way.tags))) {
    if (/^name:[a-z]{2,3}$/.test(key)) uses.set(key, (uses.get(key) ?? 0) + 1);
  }

  const local = [...uses].filter(([, count]) => count >= namedWays.length * LOCAL_LANGUAGE_SHARE);
  const keys = [...OTHER_NAME_KEYS, ...local.map(([key]) => key)];

  return tags =>
    [...new Set(keys.flatMap(key => tags[key]?.split(';') ?? []))].filter(
      alias => alias !== tags.name,
    );
}

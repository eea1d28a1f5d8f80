import { metresBetween } from '@halto/contract';
import { buildGazetteer, PlaceCollector, PlaceFinder } from '@halto/planner';
import { describe, expect, test } from 'vitest';
import { regionOf } from '../../planner/src/__tests__/support';
import { readOsm, type MapFeature } from '../../planner/src/osm';
import { dataPath, loadRealRegion } from './realData';

async function finderOf(region: string) {
  const { gazetteer, timetable, streets } = await loadRealRegion(`regions/${region}`);
  return { timetable, finder: new PlaceFinder(gazetteer, timetable, streets) };
}

function best(finder: PlaceFinder, q: string) {
  const [{ name, category }] = finder.search({ q });
  return `${name} (${category})`;
}

describe.each<[string, [string, string][]]>([
  [
    'rhein-neckar',
    [
      ['Heidelberg Bismarckplatz', 'Bismarckplatz (Stop)'],
      ['HD Bismarckplatz', 'Bismarckplatz (Stop)'],
      ['bismarkplatz', 'Bismarckplatz (Stop)'],
      ['bi', 'Bismarckplatz (Stop)'],
      ['Paradeplatz, Mannheim', 'Paradeplatz (Stop)'],
      ['weinheim hbf', 'Weinheim Hauptbahnh. (Stop)'],
      ['pädagogische hochschule', 'Pädagog. Hochschule (Stop)'],
      ['friedrich ebert platz', 'Fr.-Ebert-Platz (Stop)'],
      ['heidelberg', 'Heidelberg Hbf (Stop)'],
    ],
  ],
  [
    'helsinki',
    [
      ['kamppi', 'Kamppi (M) (Stop)'],
      ['kauppatroi', 'Kauppatori (Stop)'],
      ['Aleksanterinkatu 52, 00100 Helsinki', 'Aleksanterinkatu 52 (Address)'],
      ['Fredrikinkatu 21 A 5', 'Fredrikinkatu 21 (Address)'],
      ['mannerheimvägen 12', 'Mannerheimintie 12 (Address)'],
      ['oodi', 'Helsingin keskustakirjasto Oodi (Library)'],
    ],
  ],
  [
    'bydgoszcz',
    [
      ['Bydgoszcz dworzec glowny', 'Dworzec Główny (Stop)'],
      ['loskon', 'Łoskoń (Stop)'],
    ],
  ],
])('%s', async (region, queries) => {
  const { finder, timetable } = await finderOf(region);

  test.each(queries)('"%s" finds %s', (q, expected) => {
    expect(best(finder, q)).toBe(expected);
  });

  test('a rider at any stop finds it by its name, among the first five', () => {
    const missed = timetable.groups
      .filter(group => group.callCount > 0)
      .filter(
        ({ id, name, lat, lon }) =>
          !finder
            .search({ q: name, lat, lon })
            .slice(0, 5)
            .some(place => place.id === id),
      );
    expect(missed.map(group => group.name)).toEqual([]);
  });
});

describe('aachen', async () => {
  const places = new PlaceCollector();
  const houses: MapFeature[] = [];
  await readOsm(dataPath('samples/aachen.osm.pbf'), feature => {
    places.add(feature);
    if (feature.tags['addr:housenumber']) houses.push(feature);
  });

  const { timetable, streets } = regionOf('1: far 08:00, away 09:00');
  const finder = new PlaceFinder(buildGazetteer(places.finish(), timetable), timetable, streets);

  test.each([
    ['pontstr 141', 'Pontstraße 141 (Address)'],
    ['juelicherstrasse 83', 'Jülicher Straße 81-83 (Address)'],
    ['Roermonder Straße 9999', 'Roermonder Straße (Street)'],
    ['Templergraben 55, 52062 Aachen, Deutschland', 'Templergraben 55 (Address)'],
    ['muensterplatz', 'Münsterplatz (Street)'],
    ['dom', 'Aachener Dom (Place of worship)'],
    ['elisenbrunen', 'Elisenbrunnen (Sight)'],
  ])('"%s" finds %s', (q, expected) => {
    expect(best(finder, q)).toBe(expected);
  });

  test('every tenth address of the map is the first result for its own text', () => {
    const missed = houses
      .filter(
        ({ tags }, at) =>
          at % 10 === 0 &&
          tags['addr:street'] &&
          /^\d+[a-z]?$/.test(tags['addr:housenumber'] ?? ''),
      )
      .map(house => ({
        house,
        q: `${house.tags['addr:street']} ${house.tags['addr:housenumber']}`,
      }))
      .filter(({ house, q }) => {
        const [first] = finder.search({ q });
        return first?.name.toLowerCase() !== q.toLowerCase() || metresBetween(first, house) > 500;
      });
    expect(missed.map(({ q }) => q)).toEqual([]);
  });
});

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

async function finderOfMap(path: string, onFeature: (feature: MapFeature) => void) {
  const places = new PlaceCollector();
  await readOsm(dataPath(path), feature => {
    onFeature(feature);
    places.add(feature);
  });

  const { timetable, streets } = regionOf('1: far 08:00, away 09:00');
  return new PlaceFinder(buildGazetteer(places.finish(), timetable), timetable, streets);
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
      ['heidelberg', 'HD Hauptbahnhof (Stop)'],
      ['main station', 'HD Hauptbahnhof (Stop)'],
      ['mannheim central station', 'Mannheim Hbf (Stop)'],
      ['mannheim rathaus', 'MA Rathaus/REM (Stop)'],
      ['town hall ludwigshafen', 'LU Rathaus (Stop)'],
      ['neckargemünd rathaus', 'Ngmd. Altes Rathaus (Stop)'],
      ['Alter OEG Bahnhof', 'Weinheim Alt. OEG-Bf (Stop)'],
    ],
  ],
  [
    'helsinki',
    [
      ['kamppi', 'Kampin metroasema (Stop)'],
      ['kauppatroi', 'Kauppatori (Stop)'],
      ['Aleksanterinkatu 52, 00100 Helsinki', 'Aleksanterinkatu 52 (Address)'],
      ['Fredrikinkatu 21 A 5', 'Fredrikinkatu 21 (Address)'],
      ['mannerheimvägen 12', 'Mannerheimintie 12 (Address)'],
      ['H0201', 'Luonnontiet.museo (Stop)'],
      ['0201', 'Luonnontiet.museo (Stop)'],
      ['central station', 'Helsingin rautatieasema (Stop)'],
      ['pasila station', 'Pasilan asema (Stop)'],
      ['meilahti hospital', 'Meilahden sairaala (Stop)'],
      ['oodi', 'Helsingin keskustakirjasto Oodi (Library)'],
    ],
  ],
  [
    'bydgoszcz',
    [
      ['Bydgoszcz dworzec glowny', 'Dworzec Główny (Stop)'],
      ['loskon', 'Łoskoń (Stop)'],
      ['main station', 'Dworzec Główny (Stop)'],
      ['airport', 'Port Lotniczy (Stop)'],
      ['ul. Gdańska Dworcowa', 'Gdańska - Dworcowa (Stop)'],
    ],
  ],
  [
    'new-york',
    [
      ['coney island', 'Coney Island-Stillwell Av (Stop)'],
      ['lexington at 59th', 'Lexington Av/59 St (Stop)'],
      ['west 4th subway', 'W 4 St-Wash Sq (Stop)'],
      ['main st', 'Flushing-Main St (Stop)'],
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

test('stops in Rhein-Neckar say their town or its area, on a map with no boundaries', async () => {
  const { finder } = await finderOf('rhein-neckar');
  const localities = ['Bismarckplatz', 'LU Rathaus', 'Paradeplatz', 'Sandhofen'].map(
    q => finder.search({ q })[0].locality,
  );
  expect(localities).toEqual(['Heidelberg', 'Ludwigshafen', 'Mannheim area', 'Mannheim area']);
});

// No map at hand holds a whole municipality.
test("Helsinki's districts, read as municipalities, name the places within them", async () => {
  const finder = await finderOfMap('regions/helsinki/helsinki.osm.pbf', ({ tags }) => {
    if (tags.admin_level === '10') Object.assign(tags, { admin_level: '8' });
  });
  const localities = ['Aleksanterinkatu 52', 'Fredrikinkatu 21', 'Liisankatu 14'].map(
    q => finder.search({ q })[0].locality,
  );
  // The first lies in Kluuvi, whose boundary lacks a piece.
  expect(localities).toEqual(['Helsinki', 'Punavuori', 'Kruununhaka']);
});

describe('aachen', async () => {
  const houses: MapFeature[] = [];
  const finder = await finderOfMap('samples/aachen.osm.pbf', feature => {
    if (feature.tags['addr:housenumber']) houses.push(feature);
  });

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

  test("the hospital's helipads are no airport", () => {
    expect(finder.search({ q: 'airport' })).toEqual([]);
  });

  test('says which house number the map lacks', () => {
    expect(finder.search({ q: 'Roermonder Straße 9999' })[0].unmappedNumber).toBe('9999');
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

import { describe, expect, test } from 'vitest';
import { placesOf } from './town';

const { finder, search } = placesOf(
  [],
  [
    'stop hbf x=0 stop_name="Altstett(Lahn)Hbf"',
    'stop market x=700 stop_name=Markt stop_code=H0201',
    'stop hall x=1000 stop_name="AS Rathaus/Museum" stop_code=40312',
    'stop otherHall x=2000 stop_name="NB Rathaus"',
    'stop otherHbf x=3000 stop_name="Neuburg Hauptbahnh."',
    'stop old x=3500 stop_name="Neuburg Alt. OEG-Bf"',
    'stop mill x=4000 stop_name="Main St/Central Av"',
    'stop fifth x=5000 stop_name="5 AV/W 42 ST"',
    'stop forest x=30000 stop_name=Waldhaus',
    'route train route_type=2',
    'route tram route_type=0 route_short_name=7',
    'route replacement route_type=3 route_short_name=7',
    'train: hbf 08:00, otherHbf 08:30',
    'replacement: market 23:00, otherHall 23:05, mill 23:15',
    'tram: market 08:00, hall 08:02, otherHall 08:05, old 08:08, mill 08:10',
    '3: market 08:00, otherHall 08:10, fifth 08:30, forest 09:00',
  ],
);

test('lists a tram and its replacement bus as the tram alone', () => {
  const [{ lines }] = finder.search({ q: 'Markt' });
  expect(lines.map(line => `${line.vehicle} ${line.name}`)).toEqual(['tram 7', 'bus 3']);
});

describe('with no map, the names of stations give the towns', () => {
  test.each([
    ['Altstett Hbf', 'Altstett'],
    ['AS Rathaus', 'Altstett'],
    ['Markt', 'Altstett area'],
    ['Main St', 'Neuburg area'],
    ['Waldhaus', null],
  ])('the locality of %s is %s', (q, locality) => {
    expect(finder.search({ q })[0].locality).toBe(locality);
  });

  test('a bus stop that is named after the station founds no town', () => {
    const feed = [
      'stop a x=0 stop_name="Busbahnhof Hbf"',
      'stop b x=500 stop_name=Markt',
      '1: a 08:00, b 08:05',
    ];
    expect(placesOf([], feed).search('Markt')).toEqual(['Markt (Stop, null)']);
  });

  test('a typed town beats a busier stop where the rider stands', () => {
    expect(search('altstett rathaus', '2000,0')).toEqual(['AS Rathaus/Museum (Stop, Altstett)']);
    expect(search('rathaus neuburg', '1000,0')).toEqual(['NB Rathaus (Stop, Neuburg)']);
  });
});

test.each([
  ['Alter OEG Bahnhof', 'Neuburg Alt. OEG-Bf'],
  ['alter oeg', 'Neuburg Alt. OEG-Bf'],
  ['Neuburg Alter OEG-Bahnhof', 'Neuburg Alt. OEG-Bf'],
  ['fifth avenue and west 42nd street', '5 AV/W 42 ST'],
  ['main st', 'Main St/Central Av'],
  ['altstett town hall', 'AS Rathaus/Museum'],
  ['neuburg', 'Neuburg Hauptbahnh.'],
  ['markt bus stop', 'Markt'],
  ['neuburg central station', 'Neuburg Hauptbahnh.'],
  ['neuburg train station', 'Neuburg Hauptbahnh.'],
])('"%s" finds %s', (q, name) => {
  expect(finder.search({ q })[0]?.name).toBe(name);
});

test.each([
  'main station',
  'Central Station',
  'central railway station',
  'main stat',
  'gare centrale',
])('"%s" lists the main stations, nearest first', q => {
  expect(search(q, '2900,0')).toEqual([
    'Neuburg Hauptbahnh. (Stop, Neuburg)',
    'Altstett(Lahn)Hbf (Stop, Altstett)',
  ]);
});

test.each([
  ['H0201', ['Markt']],
  ['0201', ['Markt']],
  ['h 0201', ['Markt']],
  ['40312', ['AS Rathaus/Museum']],
  ['#40312', ['AS Rathaus/Museum']],
  ['H0202', []],
])('the code %s finds %j', (q, names) => {
  expect(finder.search({ q }).map(stop => stop.name)).toEqual(names);
});

test("a station goes by its platforms' names, and by either half of its own", () => {
  const { search } = placesOf(
    [],
    [
      'stop station x=0 location_type=1 stop_name="Coney Island-Stillwell Avenue"',
      'stop platform x=0 parent_station=station stop_name=Boardwalk',
      'stop kerb x=3000 stop_name="Coney Island Av"',
      'route metro route_type=1',
      'metro: platform 08:00, far 08:30',
      '1: kerb 08:00, far 08:30',
    ],
  );

  expect(['boardwalk', 'coney island'].map(q => search(q)[0])).toEqual(
    Array(2).fill('Coney Island-Stillwell Avenue (Stop, null)'),
  );
});

import { describe, expect, test } from 'vitest';
import { placesOf } from './town';

const boundary = (lines: string, level: number, name: string) =>
  `${lines} type=boundary boundary=administrative admin_level=${level} name="${name}"`;

// Westheim and the city of Oststadt share a border at x = 0. Westheim has a hole.
const { search } = placesOf(
  [
    boundary(
      '0,-2000 0,2000 | 0,-2000 -4000,-2000 -4000,2000 0,2000 | inner -3000,0 -2000,0 -2500,900 -3000,0',
      8,
      'Westheim',
    ),
    boundary('0,-2000 0,2000 | 0,2000 4000,2000 4000,-2000 0,-2000', 6, 'Oststadt'),
    boundary('0,-9000 0,9000 -20000,9000 -20000,-9000 0,-9000', 6, 'Westkreis'),
    boundary('0,-2000 0,2000 900,0 0,-2000', 9, 'Innenstadt'),
    boundary('30000,-900 31000,-900 31000,900 30000,900', 8, 'Randdorf'),
    '200,900 place=town name=Oststadt name:en=Easton',
    '3500,-1500 place=suburb name=Gartenfeld',
    '-900,0 -10,0 name=Brückenstraße',
    '10,0 900,0 name=Brückenstraße',
    '-20,10 addr:street=Brückenstraße addr:housenumber=1 addr:city=Oststadt',
    '20,10 addr:street=Brückenstraße addr:housenumber=1',
    '-2500,300 amenity=cafe name=Inselcafé',
    '-15000,0 amenity=cafe name=Waldcafé',
    '30500,0 amenity=cafe name=Randcafé',
    '500,500 shop=supermarket name=Frischmarkt',
    '3400,-1400 shop=supermarket name=Frischmarkt addr:street=Feldweg',
  ],
  [
    'stop west x=-200 y=0 stop_name=Rathaus',
    'stop east x=3000 y=0 stop_name=Rathaus',
    'stop north x=2000 y=1500 stop_name=Nordkreuz',
    'stop station x=1000 y=0 stop_name=Oststadt',
    'route train route_type=2',
    '1: west 08:00, east 08:10',
    '2: west 08:00, north 08:10',
    'train: station 08:00, north 08:10',
  ],
);

describe('boundaries', () => {
  test('part a street at the border, whatever its addresses say', () => {
    expect(search('Brückenstraße 1', '-500,0')).toEqual([
      'Brückenstraße 1 (Address, Westheim)',
      'Brückenstraße 1 (Address, Oststadt)',
    ]);
  });

  test.each([
    ['in a hole', 'Inselcafé', 'Oststadt'],
    ['in a county alone', 'Waldcafé', null],
    ['by a boundary that the map cuts', 'Randcafé', null],
  ])('say nothing of a place %s', (_, name, town) => {
    expect(search(name)[0]).toBe(`${name} (Café, ${town})`);
  });
});

test.each([
  'oststadt rathaus',
  'Rathaus, Oststadt',
  'rathaus ostst',
  'easton rathaus',
  'oststdat rathaus',
])('"%s" leaves out the busier namesake next door', q => {
  expect(search(q, '-200,0')).toEqual(['Rathaus (Stop, Oststadt)']);
});

test("a place across the border is found under its neighbour's name, and says where it is", () => {
  expect(search('westheim nordkreuz')).toEqual(['Nordkreuz (Stop, Oststadt)']);
});

test('a district narrows the search within its town', () => {
  expect(search('frischmarkt gartenfeld', '500,500')).toEqual([
    'Frischmarkt (Supermarket, Feldweg, Oststadt)',
  ]);
});

test("the station that bears the town's name is its main station", () => {
  expect(search('main station')).toEqual(['Oststadt (Stop, Oststadt)']);
});

test('one street among hundreds of namesakes is found by its town, and by nearness', () => {
  const townOf = (at: number) =>
    `Dorf${[...String(at + 100)].map(digit => 'bcdfghjklm'[+digit]).join('')}`;
  const { search } = placesOf(
    Array.from(
      { length: 300 },
      (_, at) =>
        `${at * 2000},0 addr:street=Hauptstraße addr:housenumber=7 addr:city=${townOf(at)}`,
    ),
  );

  expect(search(`hauptstr 7 ${townOf(250)}`)).toEqual([`Hauptstraße 7 (Address, ${townOf(250)})`]);
  expect(search('st', '400000,0')[0]).toBe(`Hauptstraße (Street, ${townOf(200)})`);
});

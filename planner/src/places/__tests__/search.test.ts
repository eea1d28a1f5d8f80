import { listedPlaceSchema } from '@halto/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { finder, search } from './town';

describe('spelling', () => {
  test.each([
    [
      ['Münster', 'muenster', 'munster', 'MÜNSTER', 'Mu\u0308nster'],
      'Münster (Place of worship, Altstett)',
    ],
    [
      ['Hauptstraße', 'hauptstrasse', 'Hauptstr.', 'haupt str', 'Haupt-Straße', 'hauptstra'],
      'Hauptstraße (Street, Altstett)',
    ],
    [
      ['Münsterer Str.', 'muenstererstrasse', 'Münstererstr', 'straße münsterer'],
      'Münsterer Straße (Street, Altstett)',
    ],
    [['Hbf', 'hbf.', 'Hauptbahnhof', 'Altstett Hbf', 'bahnhof'], 'Hauptbahnhof (Stop, Altstett)'],
    [['Neudorf Hbf', 'Hauptbahnhof Neudorf', 'neudorf hauptb'], 'Neudorf Hbf (Stop, Neudorf)'],
    [['Friedrich-Ebert-Straße', 'ebertstr', 'fr ebert'], 'Fr.-Ebert-Str. (Stop, Altstett)'],
    [['Straße des 17. Juni', '17 juni'], 'Straße des 17. Juni (Street, Altstett)'],
    [
      ['stadtb', 'town library', 'library hauptstr'],
      'Stadtbücherei (Library, Hauptstraße 40, Altstett)',
    ],
  ])('%j all find %s', (queries, best) => {
    expect(queries.map(query => search(query)[0])).toEqual(queries.map(() => best));
  });

  test.each([
    'Hauptbanhof',
    'Hauptbahnhoff',
    'Hauptbahnhpf',
    'Huaptbahnhof',
    'Gauptbahnhof',
    'Hauptbanh',
  ])('the typo in %s is forgiven', query => {
    expect(search(query)[0]).toBe('Hauptbahnhof (Stop, Altstett)');
  });

  test.each(['Hxuptbahnhxf', 'Friedhof', 'Stillgelegt', 'Stadtblick', '?!'])(
    '%s finds nothing',
    query => {
      expect(search(query)).toEqual([]);
    },
  );

  test('one unknown word beside a whole name is overlooked', () => {
    expect(search('Hauptstraße 83, 12345 Altstett, Germany')[0]).toBe(
      'Hauptstraße 83 (Address, Altstett)',
    );
  });

  test('any text gets a valid list', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('haupt', 'str.', '83', 'a', '-', 'constructor', '49.0,'),
    );
    fc.assert(
      fc.property(fc.array(piece), pieces => {
        expect(
          listedPlaceSchema.array().safeParse(finder.search({ q: pieces.join(' ') })).error,
        ).toBeUndefined();
      }),
      { seed: 12, numRuns: 300 },
    );
  });
});

describe('ranking', () => {
  test('a stop is one row with all its lines', () => {
    const rows = finder
      .search({ q: 'Hauptbahnhof' })
      .filter(place => place.name === 'Hauptbahnhof');
    expect(rows.map(row => row.lines.map(line => line.name))).toEqual([['4', '7', '12']]);
  });

  test('the busier stop comes first, unless the rider is at the other', () => {
    expect(search('Rathaus')).toEqual(['Rathaus (Stop, Altstett)', 'Rathaus (Stop, Neudorf)']);
    expect(search('Rathaus', '6000,0')).toEqual([
      'Rathaus (Stop, Neudorf)',
      'Rathaus (Stop, Altstett)',
    ]);
  });

  test('a whole word beats half a word', () => {
    expect(search('burg')).toEqual([
      'Burg Altstett (Castle, Altstett)',
      'Burgweg (Street, Altstett)',
    ]);
  });

  test('a town narrows the search', () => {
    expect(search('Neudorf Rathaus', '0,0')).toEqual(['Rathaus (Stop, Neudorf)']);
  });

  test('namesakes in one town can be told apart', () => {
    expect(search('Schule', '0,-1000')).toEqual([
      'Schule (Stop, near Hauptbahnhof, Altstett)',
      'Schule (Stop, near Fr.-Ebert-Str., Altstett)',
    ]);
  });

  test('a kind leaves the others out', () => {
    expect(search('münster', undefined, 'address')).toEqual([
      'Münsterer Straße (Street, Altstett)',
    ]);
    expect(search('münster', undefined, 'poi')).toEqual(['Münster (Place of worship, Altstett)']);
    expect(search('Hauptstraße 83', undefined, 'stop')).toEqual([]);
  });
});

describe('house numbers', () => {
  const [plain, lettered] = [
    'Hauptstraße 83 (Address, Altstett)',
    'Hauptstraße 83a (Address, Altstett)',
  ];

  test.each(['Hauptstraße 83', '83 Hauptstraße', 'hauptstr.83', 'Hauptstraße83'])(
    '%s puts 83 before 83a',
    query => {
      expect(search(query).slice(0, 2)).toEqual([plain, lettered]);
    },
  );

  test.each(['Hauptstraße 83a', 'Hauptstraße 83 A'])('%s puts 83a before 83', query => {
    expect(search(query).slice(0, 2)).toEqual([lettered, plain]);
  });

  test('a number is found in a list, and in a range on its side of the street', () => {
    expect(search('Hauptstraße 3')[0]).toBe('Hauptstraße 3 (Address, Altstett)');
    expect(search('Hauptstraße 12')[0]).toBe('Hauptstraße 10-14 (Address, Altstett)');
    expect(search('Hauptstraße 11')[0]).toBe('Hauptstraße (Street, Altstett)');
  });

  test.each(['Försterweg 2', 'Forster Weg 2'])(
    '%s beats a street that differs only in spelling',
    query => {
      expect(search(query)[0]).toBe(`${query} (Address, Altstett)`);
    },
  );

  test.each([
    ['Hauptstraße 11', '11'],
    ['Hauptstraße 85 B, Altstett, Germany', '85b'],
    ['Straße des 17. Juni 5', '5'],
    ['Hauptstraße 83', undefined],
    ['Hauptstraße', undefined],
    ['Straße des 17. Juni', undefined],
    ['17 juni', undefined],
  ])('the first row for %s says that the map lacks number %s', (q, number) => {
    expect(finder.search({ q })[0].unmappedNumber).toBe(number);
  });

  test("an unmapped number gives its street, not another town's number", () => {
    expect(search('Hauptstraße 99 Altstett')).toEqual(['Hauptstraße (Street, Altstett)']);
    expect(search('Hauptstraße 99', '0,0')[0]).toBe('Hauptstraße (Street, Altstett)');
    expect(search('Hauptstraße 99 Neudorf', '0,0')).toEqual(['Hauptstraße 99 (Address, Neudorf)']);
  });
});

test.each(['49.0001, 9.0014', '49.0001 9.0014', '49,0001 9,0014', '49.0001° N, 9.0014° E'])(
  'the coordinate %s is a place',
  q => {
    expect(finder.search({ q })).toMatchObject([
      { name: 'Hauptstraße 83', lat: 49.0001, lon: 9.0014 },
    ]);
  },
);

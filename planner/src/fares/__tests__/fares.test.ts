import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayFare,
  fareFor,
  productsFor,
  shownProductName,
  tariffSchema,
  zoneAt,
  zonesSchema,
  zonesTouched,
} from '..';
import { stopIndexOf, timetableOf } from '../../__tests__/support';

const single = {
  code: 'single',
  name: 'Single',
  validMinutes: 90,
  centsByZonesTouched: [200, 300, 450],
};
const day = { code: 'day', name: 'Day', validUntil: '03:00', centsByZonesTouched: [600, 800] };
const group = { ...day, code: 'group', groupSize: 4, centsByZonesTouched: [1500] };
const child = { ...single, code: 'child', name: 'Child', centsByZonesTouched: [140] };
const written = { currency: 'EUR', zones: ['1', '2', '3', '4'], products: [day, single, group] };
const tariff = tariffSchema.parse(written);

describe('a fare', () => {
  const zoneOf = { A: '1', B: '1', C: '2', D: '3', E: '4', Beyond: '9', Unzoned: '' };
  const names = Object.keys(zoneOf) as (keyof typeof zoneOf)[];
  const timetable = timetableOf(
    `line: ${names.map((name, index) => `${name} 08:0${index}`).join(', ')}`,
    ...names.filter(name => zoneOf[name]).map(name => `stop ${name} zone_id=${zoneOf[name]}`),
  );
  const stopsOf = (rides: string[][]) =>
    rides.map(ride => ride.map(name => stopIndexOf(timetable, name)));
  const fare = (...rides: string[][]) => fareFor(tariff, timetable, stopsOf(rides));

  test('is the cheapest ticket for one passenger', () => {
    expect(fare(['A', 'B'], ['B', 'C'])).toEqual({
      tariffZoneFrom: '1',
      tariffZoneTo: '2',
      productCode: 'single.2',
      productName: 'Single',
      priceCents: 300,
      currency: 'EUR',
      validity: { minutes: 90 },
    });
  });

  const fareUnder = (change: object, ...ride: string[]) =>
    fareFor(tariffSchema.parse({ ...written, ...change }), timetable, stopsOf([ride]));

  test('is never a concession, which is still on sale', () => {
    const products = [{ ...child, concession: true }, single];
    const withChild = tariffSchema.parse({ ...written, products });

    expect(fareUnder({ products }, 'A', 'B')).toMatchObject({ productName: 'Single' });
    expect(dayFare(withChild, [{ start: 0, end: 0, zones: ['1'] }])).toBe(200);
    expect(productsFor(withChild, 1).map(product => product.productName)).toEqual([
      'Child',
      'Single',
    ]);
  });

  test('is the cheaper of two products that are both marked as open to anyone', () => {
    const products = [single, child].map(product => ({ ...product, concession: false }));

    expect(fareUnder({ products }, 'A', 'B')).toMatchObject({ priceCents: 140 });
  });

  test('holds at every stop if it is flat and lists no zones', () => {
    expect(
      fareUnder({ zones: undefined, products: [child] }, 'A', 'Beyond', 'Unzoned'),
    ).toMatchObject({ productCode: 'child.1', tariffZoneFrom: 'all' });
  });

  test.each([
    [['100'], '100.0', ['100']],
    [['100'], '100,00', ['100']],
    [['100.0'], '100', ['100.0']],
    [['1', '1.0'], '1.0', ['1.0']],
    [['1.1'], '1.10', undefined],
    [['1'], '1.000', undefined],
  ])('in zones %j takes a zone_id of %s as %j', (zones, zoneId, touched) => {
    expect(zonesTouched({ ...tariff, zones }, [zoneId])?.zones).toEqual(touched);
  });

  test('is null with no ride or no tariff', () => {
    expect(fare()).toBeNull();
    expect(fareFor(null, timetable, stopsOf([['A', 'B']]))).toBeNull();
  });

  test('counts each zone touched once, and is null once any stop lies outside', () => {
    const ride = fc.array(fc.constantFrom(...names), { minLength: 2, maxLength: 4 });

    fc.assert(
      fc.property(fc.array(ride, { minLength: 1, maxLength: 2 }), rides => {
        const zones = new Set(rides.flat().map(name => zoneOf[name]));
        const isInside = !zones.has('9') && !zones.has('');

        expect(fare(...rides)?.priceCents).toBe(
          isInside ? [200, 300, 450, 450][zones.size - 1] : undefined,
        );
      }),
      { numRuns: 500 },
    );
  });

  test('of a round trip names the zones on the way', () => {
    expect(zonesTouched(tariff, ['1', '2', '2', '1'])).toEqual({
      tariffZoneFrom: '1',
      tariffZoneTo: '1',
      zones: ['1', '2'],
    });
  });
});

describe('products', () => {
  test('cost their price for each passenger, and a group pays once', () => {
    const prices = productsFor(tariff, 3).map(({ productCode, prices: list }) =>
      [productCode, ...list.map(price => `${price.passengers}:${price.priceCents}`)].join(' '),
    );

    expect(prices).toEqual([
      'day.2 1:800 2:1600 3:2400 4:3200 5:4000',
      'single.3 1:450 2:900 3:1350 4:1800 5:2250',
      'group.1 2:1500 3:1500 4:1500',
    ]);
  });

  test('have one price for each code, which never falls with more zones', () => {
    const levels = fc.array(fc.integer({ min: 1, max: 9999 }), { minLength: 1, maxLength: 6 });

    fc.assert(
      fc.property(levels, fc.integer({ min: 1, max: 8 }), (cents, zoneCount) => {
        const centsByZonesTouched = cents.toSorted((a, b) => a - b);
        const drawn = tariffSchema.parse({
          ...written,
          products: [{ ...single, centsByZonesTouched }],
        });
        const [[near], [far]] = [productsFor(drawn, zoneCount), productsFor(drawn, zoneCount + 1)];

        expect(far.prices[0].priceCents).toBeGreaterThanOrEqual(near.prices[0].priceCents);
        expect(far.productCode === near.productCode).toBe(zoneCount >= cents.length);
      }),
    );
  });
});

describe('a tariff', () => {
  test('reads the same when it is typed loosely', () => {
    const products = [
      { ...day, validUntil: ' 3:00', groupSize: null },
      { ...single, name: ' Single ' },
      { ...group, validUntil: '03:00:00' },
    ];

    expect(
      tariffSchema.parse({ currency: 'eur ', zones: [1, ' 2', 3, '4'], products, monthly: null }),
    ).toEqual(tariff);
  });

  test.each([
    [{ de: 'Einzelticket', en: 'Single' }, 'Einzelticket', 'Single'],
    [{ de: 'Einzelticket', fr: 'Billet' }, 'Billet', 'Einzelticket'],
    ['One-hour ticket', 'Two-hour ticket', 'Two-hour ticket'],
  ])('that names a product %j shows a stored "%s" in English as "%s"', (name, stored, shown) => {
    const named = tariffSchema.parse({ ...written, products: [{ ...single, name }] });

    expect(shownProductName(named, stored)).toBe(shown);
  });

  test.each([
    [{ products: [{ ...single, centsByZonesTouched: [2.8] }] }, 'whole number of cents'],
    [{ products: [{ ...single, centsByZonesTouched: [300, 200] }] }, 'must not cost less'],
    [{ products: [{ ...single, validUntil: '03:00' }] }, 'either validMinutes or validUntil'],
    [{ products: [{ ...day, validUntil: undefined }] }, 'either validMinutes or validUntil'],
    [{ products: [{ ...day, validUntil: '3 am' }] }, 'time of day'],
    [{ products: [single, single] }, 'code of its own'],
    [{ products: [single, child] }, '"Single" and "Child" differ in price alone. Which'],
    [{ products: [{ ...single, name: ' ' }] }, 'It is empty'],
    [{ products: [{ ...single, name: {} }] }, 'It is empty'],
    [{ products: [{ ...single, name: { en: 'Single', de: '' } }] }, 'It is empty'],
    [{ products: [{ ...single, name: { 'de-DE': 'Einzelticket' } }] }, 'such as en or de'],
    [{ monthly: { name: ['Monthly'], cents: 6300 } }, 'one for each language'],
    [{ zones: [] }, 'list the zones'],
    [{ currency: '€' }, 'such as EUR'],
  ])('with %j is refused with its cause', (change, cause) => {
    expect(tariffSchema.safeParse({ ...written, ...change }).error?.issues[0].message).toContain(
      cause,
    );
  });
});

describe('zones.geojson', () => {
  const square = (radius: number, lon = 10) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lon + x * radius, 50 + y * radius]);
  const feature = (properties: object | null, coordinates: unknown, type = 'Polygon') => ({
    type: 'Feature',
    properties,
    geometry: { type, coordinates },
  });
  const file = (...features: object[]) => ({ type: 'FeatureCollection', features });

  test('gives the innermost of zones drawn over one another, in any order', () => {
    const features = [1, 2, 3].map(radius => feature({ zone_id: radius }, [square(radius)]));
    const offset = fc.integer({ min: -40, max: 39 }).map(tenths => tenths / 10 + 0.05);

    fc.assert(
      fc.property(
        fc.shuffledSubarray(features, { minLength: 3 }),
        offset,
        offset,
        (shuffled, east, north) => {
          const ring = Math.ceil(Math.max(Math.abs(east), Math.abs(north)));

          expect(
            zoneAt(zonesSchema.parse(file(...shuffled)), { lon: 10 + east, lat: 50 + north }),
          ).toBe(ring > 3 ? null : String(ring));
        },
      ),
    );
  });

  test('takes holes, several parts and a ring that was left open', () => {
    const parts = [[square(2), square(1)], [square(1, 20).slice(0, -1)]];
    const zones = zonesSchema.parse(file(feature({ NAME: 'Ring' }, parts, 'MultiPolygon')));

    expect([10, 11.5, 20].map(lon => zoneAt(zones, { lat: 50, lon }))).toEqual([
      null,
      'Ring',
      'Ring',
    ]);
  });

  test.each([
    ['needs a zone_id', feature(null, [square(1)])],
    ['WGS 84', feature({ zone_id: 1 }, [square(1, 570_000)])],
    ['Polygon or a MultiPolygon', feature({ zone_id: 1 }, square(1), 'LineString')],
  ])('is refused with "%s"', (cause, broken) => {
    expect(zonesSchema.safeParse(file(broken)).error?.issues[0].message).toContain(cause);
  });
});

import { mobilityStationSchema } from '@halto/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GbfsError, LISTED_FILES, readGbfsFile } from '../gbfs/files';
import { listingsOf } from '../gbfs/listings';

const NOW = new Date('2027-01-05T07:00:00Z');
const SOURCE = { id: 'feed', kind: 'bike', bookable: false } as const;

const read = (name, data) => readGbfsFile(name, Buffer.from(JSON.stringify({ data })), NOW);

function stationsOf(contents, source: any = SOURCE) {
  const files = Object.entries(contents).map(([name, data]) => [name, read(name, data)]);
  return [...listingsOf(source, Object.fromEntries(files)).values()].map(({ station }) => station);
}

const MARKET = { station_id: '1', name: 'Market', lat: 49.5, lon: 10.2 };

function market(information, status = {}) {
  return stationsOf({
    station_information: { stations: [{ ...MARKET, ...information }] },
    station_status: { stations: [{ station_id: '1', ...status }] },
  })[0];
}

test('a station reads the same in 2.x, in 3.0 and as a sloppy feed writes it', () => {
  const two = market({}, { num_bikes_available: 3, is_renting: true, last_reported: 1799132100 });
  const three = market(
    {
      name: [
        { text: 'Markt', language: 'de' },
        { text: 'Market', language: 'en-GB' },
      ],
    },
    { num_vehicles_available: 3, is_renting: true, last_reported: '2027-01-05T07:55:00+01:00' },
  );
  const sloppy = market(
    { station_id: 1, name: ' Market\n', lat: '49.5', address: '' },
    { num_bikes_available: '3', is_renting: 1, last_reported: '1799132100' },
  );

  expect(two).toMatchObject({
    id: 'feed:1',
    name: 'Market',
    available: 3,
    open: true,
    updatedAt: '2027-01-05T06:55:00.000Z',
  });
  expect([three, sloppy]).toEqual([two, two]);
});

test.each([
  [{ num_bikes_available: 2, is_renting: 0 }, false, 2],
  [{ num_bikes_available: 2, is_installed: false }, false, 2],
  [{ num_bikes_available: 0 }, true, 0],
  [{ num_bikes_available: -1 }, true, null],
  [{ station_id: 'another' }, true, null],
])('with the status %o, open is %s and available is %s', (status, open, available) => {
  expect(market({}, status)).toMatchObject({ open, available });
});

test.each([
  ['https://bikes.example/1', 'https://bikes.example/1'],
  ['http://bikes.example/1', null],
  ['javascript:alert(1)', null],
  ['bikes://station/1', null],
])('the offer %s becomes %s', (web, offerUrl) => {
  expect(market({ rental_uris: { web } }).offerUrl).toBe(offerUrl);
});

test('a vehicle is a pin if it is free, away from stations and a bike or a car', () => {
  const parked = { lat: 49.5, lon: 10.2 };
  const stations = stationsOf({
    station_information: { stations: [MARKET] },
    vehicle_types: {
      vehicle_types: [
        { vehicle_type_id: 'zoe', form_factor: 'car', make: 'Renault', model: 'Zoe' },
        { vehicle_type_id: 'kick', form_factor: 'scooter_standing' },
      ],
    },
    vehicle_status: {
      bikes: [
        { ...parked, bike_id: '1' },
        { ...parked, bike_id: '2', vehicle_type_id: 'zoe' },
        { ...parked, bike_id: '3', vehicle_type_id: 'kick' },
        { ...parked, bike_id: '4', is_reserved: 1 },
        { ...parked, bike_id: '5', is_disabled: true },
        { ...parked, bike_id: '6', station_id: '1' },
        { lat: 0, lon: 0, bike_id: '7' },
      ],
    },
  });

  expect(stations.map(({ kind, name }) => `${kind} ${name}`)).toEqual([
    'bike Market',
    'bike Bike',
    'carshare Renault Zoe',
  ]);
});

const SOUND_FEED = {
  station_information: {
    stations: ['1', '2'].map(id => ({ ...MARKET, station_id: id, address: 'A', rental_uris: {} })),
  },
  station_status: {
    stations: ['1', '2'].map(id => ({
      station_id: id,
      num_bikes_available: 4,
      is_renting: true,
      last_reported: 1,
    })),
  },
  vehicle_status: {
    bikes: ['1', '2'].map(id => ({
      bike_id: id,
      vehicle_type_id: id,
      lat: 49,
      lon: 10,
      last_reported: 1,
    })),
  },
  vehicle_types: {
    vehicle_types: ['1', '2'].map(id => ({
      vehicle_type_id: id,
      form_factor: 'car',
      name: 'Small',
      propulsion_type: 'electric',
    })),
  },
  vehicle_availability: {
    vehicles: ['1', '2'].map(id => ({
      vehicle_id: id,
      station_id: id,
      vehicle_type_id: id,
      availabilities: [],
    })),
  },
};

test('whatever is put in a row, every station is valid and the other rows are all there', () => {
  const junk = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(undefined, -1, 1e300, 'constructor', '\0'),
  );
  const damage = fc.tuple(fc.constantFrom(...Object.keys(SOUND_FEED)), fc.nat(), junk);

  fc.assert(
    fc.property(fc.array(damage, { minLength: 1 }), damages => {
      const feed = structuredClone(SOUND_FEED);
      for (const [file, field, value] of damages) {
        const [[row]] = Object.values<any>(feed[file]);
        row[Object.keys(row)[field % Object.keys(row).length]] = value;
      }

      const stations = stationsOf(feed).map(station => mobilityStationSchema.parse(station));
      expect(stations.find(({ id }) => id === 'feed:2')).toMatchObject({
        name: 'Market',
        available: 4,
      });
      expect(stations.find(({ id }) => id === 'feed:vehicle:2')).toMatchObject({ name: 'Small' });
    }),
  );
});

test('any bytes are either read or refused with a reason', () => {
  const json = fc.oneof(
    fc.json(),
    fc
      .jsonValue()
      .map(rows => JSON.stringify({ data: { stations: rows, feeds: rows, bikes: rows } })),
  );
  const bytes = fc.oneof(
    fc.uint8Array(),
    json.map(text => Buffer.from(text)),
  );

  fc.assert(
    fc.property(fc.constantFrom('gbfs', ...LISTED_FILES), bytes, (name, content) => {
      try {
        return Array.isArray(readGbfsFile(name, content, NOW).rows);
      } catch (error) {
        return error instanceof GbfsError;
      }
    }),
  );
});

test.each([
  ['bike', { bicycle: 1, cargo_bicycle: 1, scooter_standing: 2, car: 1 }, 2],
  ['carshare', { bicycle: 1, moped: 1, car: 3 }, 3],
  ['bike', { scooter: 5 }, 0],
  ['bike', { bicycle: -1, scooter: 2 }, null],
  ['bike', {}, 5],
])('a %s station with %o counts %s', (kind, counts, available) => {
  const types = Object.entries(counts).map(([name, count]) => ({
    vehicle_type_id: name,
    form_factor: name,
    count,
  }));
  const status = { station_id: '1', num_bikes_available: 5, vehicle_types_available: types };
  const files = {
    station_information: { stations: [MARKET] },
    station_status: { stations: [status] },
    vehicle_types: { vehicle_types: types },
  };

  expect(stationsOf(files, { ...SOURCE, kind })).toMatchObject([{ kind, available }]);
});

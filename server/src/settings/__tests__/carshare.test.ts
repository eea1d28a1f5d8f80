import { expect, test } from 'vitest';
import { carshareSettingsSchema } from '../carshare';

const NEEDED = {
  CARSHARE_FEED: 'cars',
  CARSHARE_NAME: 'Stadtauto',
  CARSHARE_PHONE: '+49 (0)30 23125-400',
  CARSHARE_ISSUER: 'https://id.cars.example',
  CARSHARE_CLIENT_ID: 'halto',
  CARSHARE_CLIENT_SECRET: 'secret',
  CARSHARE_API_URL: 'https://api.cars.example/tomp/',
  CARSHARE_API_KEY: 'key',
  CARSHARE_MAAS_ID: 'halto',
};

const faultyNames = env =>
  carshareSettingsSchema.safeParse(env).error?.issues.map(({ path }) => path[0]);

test('with no variable there is no operator, and with one the rest are asked for', () => {
  expect(carshareSettingsSchema.parse({ PORT: '4000' })).toBeNull();
  expect(faultyNames({ CARSHARE_GRID_MINUTES: '30' })).toEqual(Object.keys(NEEDED));
});

test('promises neither cancellation terms nor remote access unless told to', () => {
  expect(carshareSettingsSchema.parse(NEEDED)).toMatchObject({
    profile: { cancellation: null, remoteAccess: false },
    tomp: { url: 'https://api.cars.example/tomp' },
  });
});

test.each([
  [{ CARSHARE_ISSUER: 'http://id.cars.example' }, 'CARSHARE_ISSUER'],
  [{ CARSHARE_API_URL: 'http://api.cars.example' }, 'CARSHARE_API_URL'],
  [{ CARSHARE_GRID_MINUTES: '25' }, 'CARSHARE_GRID_MINUTES'],
  [{ CARSHARE_FREE_CANCEL_HOURS: '0' }, 'CARSHARE_LATE_CANCEL_PERCENT'],
])('%o is a problem with %s', (env, name) => {
  expect(faultyNames({ ...NEEDED, ...env })).toEqual([name]);
});

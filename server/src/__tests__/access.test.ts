import { afterAll, beforeAll, expect, test } from 'vitest';
import { STAFF_EMAIL } from '../../../dev/server/settings';
import { signInAsStaff } from '../../../test/server/console';
import { startShop, type Shop } from '../../../test/server/sales';

/** A route that is not listed here has to refuse a guest. */
const PUBLIC_ROUTES = [
  'GET /openapi.json',
  'GET /health',
  'GET /region',
  'POST /auth/code',
  'POST /auth/sign-in',
  'GET /accounts/:id/deletion',
  'GET /places',
  'GET /places/reverse',
  'GET /stops',
  'GET /stops/nearby',
  'GET /stops/:id/departures',
  'GET /journeys',
  'GET /journeys/:id',
  'GET /journeys/:id/legs/:index/onward',
  'GET /journeys/:id/legs/:index/alternatives',
  'GET /runs/:id',
  'GET /mobility-stations',
  'GET /mobility-stations/nearby',
  'GET /mobility-stations/:id',
  'GET /carshare/operator',
  'GET /carshare/offers',
  'GET /carshare/cars',
  'GET /carshare/estimate',
  'GET /carshare/drive',
  'GET /linked-accounts/callback',
  'GET /ticket-offer',
  'GET /subscription-offer',
  'GET /barcode-keys',
  'GET /checkin-stops',
  'GET /console/assets/console.css',
  'GET /console/assets/htmx.js',
  'GET /console/assets/inter.woff2',
  'GET /console/sign-in',
  'POST /console/sign-in',
  'GET /console/sign-in/code',
  'POST /console/sign-in/code',
];

let server: Shop;
let routes: string[];

beforeAll(async () => {
  server = await startShop();

  // Middleware is listed under a wildcard.
  const endpoints = server.app.router.routes.filter(
    ({ path }) => !['/*', '/console/*'].includes(path),
  );
  routes = [...new Set(endpoints.map(({ method, path }) => `${method} ${path}`))].sort();
});
afterAll(() => server.close());

async function admitted(candidates: string[], headers = {}) {
  const open: string[] = [];

  for (const route of candidates) {
    const [method, path] = route.replace(/:\w+/g, crypto.randomUUID()).split(' ');
    const response = await fetch(server.url + path, {
      method,
      headers: { 'sec-fetch-site': 'same-origin', ...headers },
      redirect: 'manual',
    });
    await response.arrayBuffer();

    const isRefused =
      response.status === 401 ||
      response.headers.get('location')?.split('?')[0] === '/console/sign-in';
    if (!isRefused) open.push(route);
  }
  return open;
}

const privateRoutes = (ofConsole: boolean) =>
  routes.filter(
    route => !PUBLIC_ROUTES.includes(route) && route.includes(' /console') === ofConsole,
  );

test('every route but the public ones refuses a guest', async () => {
  expect(await admitted(routes)).toEqual(PUBLIC_ROUTES.toSorted());
});

test("the console refuses a customer's token, even if the address is a staff one", async () => {
  const { token } = await server.signIn(STAFF_EMAIL);
  const headers = { authorization: `Bearer ${token}`, cookie: `halto_staff=${token}` };

  expect(await admitted(['GET /me', ...privateRoutes(true)], headers)).toEqual(['GET /me']);
});

test("a staff sign-in opens no customer's call", async () => {
  const { cookie } = await signInAsStaff(server.url, () => server.inbox.messages);
  const headers = { cookie, authorization: `Bearer ${cookie.split('=')[1]}` };

  expect(await admitted(['GET /console', ...privateRoutes(false)], headers)).toEqual([
    'GET /console',
  ]);
});

import { install as account } from './handlers/account';
import { install as chat } from './handlers/chat';
import { install as checkIn } from './handlers/checkIn';
import { install as deletion } from './handlers/deletion';
import { install as departures } from './handlers/departures';
import { install as favourites } from './handlers/favourites';
import { install as planning } from './handlers/planning';
import { install as preferences } from './handlers/preferences';
import { install as region } from './handlers/region';
import { install as sales } from './handlers/sales';
import { install as sharing } from './handlers/sharing';
import { install as taxiBus } from './handlers/taxiBus';
import { install as underWay } from './handlers/underWay';
import { startStandIn, type StandInServer } from './server';

const features = {
  account,
  chat,
  checkIn,
  deletion,
  departures,
  favourites,
  planning,
  preferences,
  region,
  sales,
  sharing,
  taxiBus,
  underWay,
};

type Controls = { [Name in keyof typeof features]: ReturnType<(typeof features)[Name]> };

export interface TestApi extends StandInServer {
  /** What each file in handlers/ lets a test read and set. */
  controls: Controls;
}

/**
 * The API for the app's tests. It answers from fixtures and keeps what it is sent, but judges
 * nothing: a test that needs a refusal names it with `refuse`.
 */
export async function startTestApi(): Promise<TestApi> {
  const server = await startStandIn();
  const controls = Object.entries(features).map(([name, install]) => [name, install(server)]);

  return Object.assign(server, { controls: Object.fromEntries(controls) as Controls });
}

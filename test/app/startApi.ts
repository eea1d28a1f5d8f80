import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { startStandIn, type StandInServer } from '../api/server';
import type { Install } from '../api/standIn';

const handlersFolder = join(__dirname, '../api/handlers');
const running: StandInServer[] = [];

afterEach(async () => {
  const servers = running.splice(0);
  const faults = servers.flatMap(server => server.faults);

  await Promise.all(servers.map(server => server.close()));
  expect(faults).toEqual([]);
});

/** The stand-in with every file of handlers. `controls.account` is what account.ts returned. */
export async function startApi() {
  const server = await startStandIn();
  running.push(server);

  const controls: Record<string, any> = {};
  for (const file of readdirSync(handlersFolder)) {
    const { install } = jest.requireActual<{ install: Install }>(join(handlersFolder, file));
    controls[basename(file, '.ts')] = install(server);
  }
  return Object.assign(server, { controls });
}

export type TestApi = Awaited<ReturnType<typeof startApi>>;

import { startTestApi, type TestApi } from '../api';

const running: TestApi[] = [];

afterEach(async () => {
  const servers = running.splice(0);
  const faults = servers.flatMap(server => server.faults);

  await Promise.all(servers.map(server => server.close()));
  expect(faults).toEqual([]);
});

/** An API that lasts for one test, and fails it if anything broke the contract. */
export async function startApi() {
  const api = await startTestApi();
  running.push(api);
  return api;
}

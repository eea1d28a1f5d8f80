import pMap from 'p-map';
import type { Log } from '../log';

// A third of the database pool, so that riders' calls are still served.
const AT_ONCE = 8;

/** Works through a sweep's items. One that fails stops no other, and is left for the next run. */
export async function eachApart<Item>(
  log: Log,
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const logFailure = (err: unknown): void => log.warn({ err }, 'An item of a sweep failed');
  await pMap(items, item => work(item).catch(logFailure), { concurrency: AT_ONCE });
}

import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { folderOf } from '../../../../planner/src/__tests__/support/folders';
import { createLog } from '../../log';
import { createMetrics } from '../../metrics';
import { DEADLINE_MS, ThreadPool } from '../ThreadPool';

const [CANNOT_START, MAY_FINISH, SEARCHES_BEGUN] = [0, 1, 2];

// A long search lasts until the test lets it finish, so nothing here depends on the machine's speed.
const WORKER = `
  import { workerData as switches } from 'node:worker_threads';
  if (switches[${CANNOT_START}] === 1) throw new Error('No memory');
  if (switches[${CANNOT_START}] === 2) process.exit(1);

  export function work({ input, stopFlag }) {
    if (input === 'fatal') process.exit(1);
    if (input === 'long') Atomics.add(switches, ${SEARCHES_BEGUN}, 1);

    while (input === 'long' && Atomics.wait(switches, ${MAY_FINISH}, 0, 1) === 'timed-out')
      if (Atomics.load(stopFlag, 0)) return { refusal: { code: 'search_stopped' } };
    return { json: input };
  }`;

function createPool(size = 1, mostWaiting = 20) {
  const switches = new Int32Array(new SharedArrayBuffer(12));
  const thread = {
    filename: join(folderOf({ 'worker.mjs': WORKER }), 'worker.mjs'),
    workerData: switches,
  };
  const pool = new ThreadPool(
    { name: 'journeys', size, mostWaiting, thread, warmUp: () => 'quick' },
    { log: createLog('silent'), metrics: createMetrics() },
  );
  onTestFinished(() => pool.close());

  const run = (input, client = 'rider', signal?) => pool.run(() => input, { client, signal });
  return { pool, switches, run };
}

const refusal = (status, code) => ({ fault: { status, code } });

test.each([
  ['another address', 'rider', 1],
  ['another address', 'rider', 2],
  ['the same address', 'greedy', 1],
  ['the same address', 'greedy', 2],
])(
  'a rider at %s (%s, %i threads) passes long searches, which still end',
  async (_, client, size) => {
    const { pool, switches, run } = createPool(size);
    await pool.start();
    const long = Array.from({ length: 6 }, () => run('long', 'greedy'));

    expect(await run('quick', client)).toEqual({ json: 'quick' });

    switches[MAY_FINISH] = 1;
    expect(await Promise.all(long)).toEqual(Array(6).fill({ json: 'long' }));
  },
);

test('a full queue refuses the client that filled it, and not the next to come', async () => {
  const { pool, run } = createPool(1, 3);
  await pool.start();
  const long = Array.from({ length: 4 }, () => run('long', 'greedy'));

  expect(await run('quick')).toEqual({ json: 'quick' });
  expect(await long[3]).toMatchObject(refusal(503, 'planner_busy'));
});

test('a search that nobody waits for is stopped, or never begun', async () => {
  const { pool, switches, run } = createPool();
  await pool.start();
  const leaving = new AbortController();
  const left = [1, 2, 3].map(() => run('long', 'rider', leaving.signal));

  leaving.abort();
  left.push(run('long', 'rider', leaving.signal));

  expect(await Promise.all(left)).toMatchObject(Array(4).fill(refusal(499, 'caller_left')));
  expect(await run('quick')).toEqual({ json: 'quick' });
  expect([switches[SEARCHES_BEGUN], pool.health().waiting]).toEqual([1, 0]);
});

test('a search is refused at its deadline, whether it runs or waits', async () => {
  const { pool, run } = createPool();
  await pool.start();

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const late = [run('long'), run('long')];
  vi.advanceTimersByTime(DEADLINE_MS).useRealTimers();

  expect(await Promise.all(late)).toMatchObject([
    refusal(503, 'search_stopped'),
    refusal(503, 'planner_busy'),
  ]);
  expect(await run('quick')).toEqual({ json: 'quick' });
});

test('a thread that dies fails only its own search', async () => {
  const { pool, run } = createPool();
  await pool.start();

  expect(await Promise.all([run('fatal'), run('quick')])).toEqual([
    { fault: expect.any(Error) },
    { json: 'quick' },
  ]);
});

test.each([
  ['throws', 1],
  ['exits', 2],
])(
  'while a replacement %s as it starts, searches are refused, until one does start',
  async (_, way) => {
    const { pool, switches, run } = createPool();
    await pool.start();

    switches[CANNOT_START] = way;
    const [, queued] = await Promise.all([run('fatal'), run('quick')]);
    expect(queued).toMatchObject(refusal(503, 'planner_busy'));
    expect(pool.health()).toMatchObject({ wanted: 1, up: 0 });

    switches[CANNOT_START] = 0;
    await expect.poll(() => pool.health().up).toBe(1);
    expect(await run('quick')).toEqual({ json: 'quick' });
  },
);

test('a pool whose first thread cannot start says why', async () => {
  const { pool, switches } = createPool();
  switches[CANNOT_START] = 1;

  await expect(pool.start()).rejects.toThrow('No memory');
});

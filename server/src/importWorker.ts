// The process that `importInProcess` starts.
import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { pipeline } from 'node:stream/promises';
import type { READERS, RegionFolder } from '@halto/planner';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { ImportMessage } from './importInProcess';
import type { ReadOutcome, ReadTask } from './readerWorker';
import { workerEntry } from './workerEntry';

/** A smaller file is read before a thread would have started. */
const OWN_THREAD_BYTES = 2 * 2 ** 20;

const tell = (message: ImportMessage): Promise<unknown> =>
  new Promise(resolve => process.send?.(message, resolve));
const onProgress = (step: string): void => void tell({ step });
process.on('disconnect', () => process.exit(1));

const folder = JSON.parse(process.argv[2]) as RegionFolder;
const onThreads = startThreads();
// Loaded only now, so that the threads load theirs in the meantime.
const planner = await import('@halto/planner');

try {
  const readers = { feed: readerOf('feed'), map: readerOf('map') };
  await pipeline(planner.importFolder(folder, onProgress, readers), process.stdout);
} catch (error) {
  if (!(error instanceof planner.RegionFileError)) throw error;
  await tell({ refusal: error.message });
  process.exit(1);
}

/** This thread keeps the largest feed, and with it the most rows that would have to be copied. */
function startThreads(): Map<string | null, Promise<ReadOutcome>> {
  const sizeOf = ({ file: { path } }: ReadTask): number =>
    (path && statSync(path, { throwIfNoEntry: false })?.size) || 0;

  const feeds = folder.feeds.map((file): ReadTask => ({ kind: 'feed', file }));
  const tasks: ReadTask[] = [
    { kind: 'map', file: { path: folder.map } },
    ...feeds.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(1),
  ];

  const inTurn = pLimit(Math.max(availableParallelism() - 1, 1));
  return new Map(
    tasks
      .filter(task => sizeOf(task) > OWN_THREAD_BYTES)
      .map(task => [task.file.path, inTurn(readOnThread, task)]),
  );
}

/** A thread reads one file, and gives back its memory by ending. */
function readOnThread(task: ReadTask): Promise<ReadOutcome> {
  const thread = new Piscina<ReadTask, ReadOutcome>({
    ...workerEntry('readerWorker'),
    name: 'work',
    minThreads: 1,
    maxThreads: 1,
  });
  thread.on('message', onProgress);
  return thread.run(task).finally(() => thread.destroy());
}

function readerOf<Kind extends ReadTask['kind']>(kind: Kind): (typeof READERS)[Kind] {
  return (async (file: ReadTask['file']) => {
    const outcome = await onThreads.get(file.path);
    if (!outcome) return planner.READERS[kind](file as never, onProgress);

    if ('refusal' in outcome) throw new planner.RegionFileError(outcome.refusal);
    return outcome.content;
  }) as (typeof READERS)[Kind];
}

import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { RegionFileError, type RegionFolder } from '@halto/planner';
import { workerEntry } from './workerEntry';

/** What the import's process tells. The packed region itself comes on its standard output. */
export type ImportMessage = { step: string } | { refusal: string };

const OUT_OF_MEMORY =
  'The import ran out of memory. Give it more, or cut the map to the region with "osmium extract".';
/** What Node prints when a heap is full, and when a typed array cannot be had. */
const OUT_OF_MEMORY_OUTPUT = /out of memory|allocation failed|bad_alloc/i;

const BACKGROUND_PRIORITY = constants.priority.PRIORITY_BELOW_NORMAL;
const MOST_SHARE_OF_MEMORY = 0.95;
const MEMORY_CHECK_MS = 100;

/**
 * Imports in a process of its own, which takes its garbage with it when it ends, and which can run
 * out of memory without harm to this one. In the `background` it gives way to riders' searches.
 */
export async function* importInProcess(
  folder: RegionFolder,
  onProgress: (step: string) => void,
  background?: { signal: AbortSignal },
): AsyncGenerator<Uint8Array> {
  const { filename, execArgv } = workerEntry('importWorker');
  const child = fork(new URL(filename), [JSON.stringify(folder)], {
    execArgv,
    silent: true,
    ...background,
  });
  if (background && child.pid) setPriority(child.pid, Math.max(getPriority(), BACKGROUND_PRIORITY));
  const [stdout, stderr] = [child.stdout, child.stderr] as Readable[];

  let refusal: string | undefined;
  child.on('message', (message: ImportMessage) => {
    if ('step' in message) onProgress(message.step);
    else refusal = message.refusal;
  });

  const ended = Promise.all([text(stderr), once(child, 'close')]).then(
    ([output]) => output,
    String,
  );
  const watch = watchMemory(child);
  try {
    yield* stdout;
    const output = await ended;

    if (refusal) throw new RegionFileError(refusal);
    if (child.signalCode === 'SIGKILL' || OUT_OF_MEMORY_OUTPUT.test(output))
      throw new RegionFileError(OUT_OF_MEMORY);
    if (child.exitCode !== 0)
      throw new Error(`The import ended with ${child.signalCode ?? child.exitCode}.\n${output}`);
  } finally {
    clearInterval(watch);
    child.kill('SIGKILL');
    await ended;
  }
}

/** Sees to it that Linux ends the import, and not the server, when memory is short. */
function watchMemory(child: ChildProcess): NodeJS.Timeout | undefined {
  if (process.platform !== 'linux') return undefined;
  writeFile(`/proc/${child.pid}/oom_score_adj`, '1000').catch(() => {});

  // Kubernetes ends all processes of a container that reaches its limit.
  const limit = (process.constrainedMemory() || Infinity) * MOST_SHARE_OF_MEMORY;
  async function check(): Promise<void> {
    const status = await readFile(`/proc/${child.pid}/status`, 'utf8').catch(() => '');
    const childBytes = Number(/^VmRSS:\s*(\d+) kB/m.exec(status)?.[1]) * 1024;
    if (childBytes + process.memoryUsage.rss() > limit) child.kill('SIGKILL');
  }
  return setInterval(() => void check(), MEMORY_CHECK_MS);
}

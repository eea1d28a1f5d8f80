import { parentPort } from 'node:worker_threads';
import { READERS, RegionFileError } from '@halto/planner';

type Readers = typeof READERS;

export type ReadTask = {
  [Kind in keyof Readers]: { kind: Kind; file: Parameters<Readers[Kind]>[0] };
}[keyof Readers];

export type ReadOutcome = { content: unknown } | { refusal: string };

export async function work({ kind, file }: ReadTask): Promise<ReadOutcome> {
  try {
    return { content: await READERS[kind](file as never, step => parentPort?.postMessage(step)) };
  } catch (error) {
    if (!(error instanceof RegionFileError)) throw error;
    return { refusal: error.message };
  }
}

import { parentPort } from 'node:worker_threads';
import { importFolder, RegionFileError, type RegionFolder } from '@halto/planner';
import type { ImportOutcome } from './importInThread';

export async function work(folder: RegionFolder): Promise<ImportOutcome> {
  try {
    return { packed: await importFolder(folder, step => parentPort?.postMessage(step)) };
  } catch (error) {
    if (!(error instanceof RegionFileError)) throw error;
    return { refusal: error.message };
  }
}

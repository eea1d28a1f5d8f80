import { RegionFileError, type importFolder } from '@halto/planner';
import { Piscina } from 'piscina';
import { workerEntry } from './workerEntry';

export type ImportOutcome = { packed: Uint8Array } | { refusal: string };

/** An import leaves hundreds of megabytes of garbage, which a thread takes with it when it ends. */
export const importInThread: typeof importFolder = async (folder, onProgress) => {
  const thread = new Piscina<typeof folder, ImportOutcome>({
    ...workerEntry('importWorker'),
    name: 'work',
    minThreads: 1,
    maxThreads: 1,
  });
  thread.on('message', onProgress);

  const outcome = await thread.run(folder).finally(() => thread.destroy());
  if ('refusal' in outcome) throw new RegionFileError(outcome.refusal);
  return outcome.packed;
};

import { extname } from 'node:path';

interface WorkerEntry {
  filename: string;
  execArgv: string[];
}

/** Where a thread's code lies: beside this file, as TypeScript in the source and built in `dist`. */
export function workerEntry(name: string): WorkerEntry {
  const extension = extname(import.meta.url);

  return {
    filename: new URL(`./${name}${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}

import { extname, join } from 'node:path';

interface WorkerEntry {
  filename: string;
  execArgv: string[];
}

/** Where a thread's code lies: in `builtDir`, or else beside this file, in the source or in `dist`. */
export function workerEntry(name: string, builtDir?: string): WorkerEntry {
  if (builtDir) return { filename: join(builtDir, `${name}.mjs`), execArgv: [] };

  const extension = extname(import.meta.url);
  return {
    filename: new URL(`./${name}${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
  };
}

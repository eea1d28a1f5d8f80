import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@halto/server';

export interface SpawnedServer {
  pid: number | undefined;
  /** Resolves once it listens, and rejects if it stops first. */
  url(): Promise<string>;
  output(): string;
  exitCode: Promise<number | null>;
  /** Sends SIGTERM unless told otherwise, and resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

const serverFile = (path: string): string =>
  fileURLToPath(new URL(`../../server/${path}`, import.meta.url));

const NODE_ARGUMENTS = {
  built: [serverFile('dist/main.js')],
  source: ['--import', 'tsx', serverFile('src/main.ts')],
};

/** The production entry point, in a process that has these settings and those of a .env in `cwd`. */
export function spawnServer(
  form: keyof typeof NODE_ARGUMENTS,
  settings: Environment,
  cwd?: string,
): SpawnedServer {
  const child = spawn(process.execPath, NODE_ARGUMENTS[form], { env: settings, cwd });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  let url: string | undefined;

  const listening = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        url ??= /"url":"([^"]+)".*Halto is listening/.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
  });

  return {
    pid: child.pid,
    url: () => Promise.race([listening, exitCode.then(() => Promise.reject(new Error(output)))]),
    output: () => output,
    exitCode,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

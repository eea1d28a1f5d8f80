import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '@halto/server';

export interface BuiltServer {
  /** Resolves once it listens, and rejects if it stops first. */
  url(): Promise<string>;
  output(): string;
  exitCode: Promise<number | null>;
  terminate(): void;
}

const ENTRY = fileURLToPath(new URL('../../server/dist/main.js', import.meta.url));

/** Runs what `npm start` runs, with these settings alone. `cwd` must hold no .env file. */
export function spawnBuiltServer(settings: Environment, cwd: string): BuiltServer {
  const child = spawn(process.execPath, [ENTRY], { env: settings, cwd });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  const listening = new Promise<string>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        const url = /"url":"([^"]+)".*Halto is listening/.exec(output)?.[1];
        if (url) resolve(url);
      });
    }
  });

  return {
    url: () => Promise.race([listening, exitCode.then(() => Promise.reject(new Error(output)))]),
    output: () => output,
    exitCode,
    terminate: () => void child.kill('SIGTERM'),
  };
}

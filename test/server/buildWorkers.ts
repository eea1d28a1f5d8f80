import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Bundles the server's threads into a new temporary folder: from source, each takes seconds to start. */
export async function buildWorkers(): Promise<string> {
  const outdir = await mkdtemp(join(tmpdir(), 'halto-workers-'));

  await build({
    absWorkingDir: fileURLToPath(new URL('../../server', import.meta.url)),
    entryPoints: ['src/plannerWorker.ts', 'src/placesWorker.ts', 'src/liveWorker.ts'],
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    platform: 'node',
    format: 'esm',
    // CommonJS libraries need a `require` for Node's own modules.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
    logLevel: 'warning',
  });
  return outdir;
}

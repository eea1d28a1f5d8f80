import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { instantSchema } from '@halto/contract';
import { loadEnvironment, runCommand, SetupError, waitForStopSignal } from '@halto/server';
import { z } from 'zod';
import { writeDemoRegion } from './demo-region';
import { createDatabaseIfMissing, developmentDatabaseUrl } from './server/databases';
import { startStack } from './server/stack';
import { serveApp } from './vite';

const USAGE = 'npm run dev -- [--region DIR] [--now INSTANT] [--port 5173] [--api-port 4000]';

const port = z.coerce.number().int().min(1).max(65_534);
const optionsSchema = z.object({
  region: z.string().optional(),
  now: instantSchema.optional(),
  port: port.default(5173),
  'api-port': port.default(4000),
});

function readOptions(): z.output<typeof optionsSchema> {
  const names = Object.keys(optionsSchema.shape);

  try {
    const { values } = parseArgs({
      options: Object.fromEntries(names.map(name => [name, { type: 'string' }])),
    });
    return optionsSchema.parse(values);
  } catch (error) {
    const problem =
      error instanceof z.ZodError
        ? `--${error.issues[0].path.join()}: ${error.issues[0].message}`
        : (error as Error).message;
    throw new SetupError(`${problem}\nUsage: ${USAGE}`);
  }
}

await runCommand(async () => {
  const options = readOptions();
  const databaseUrl = developmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const demo = options.region === undefined;
  const regionDir = options.region ?? (await mkdtemp(join(tmpdir(), 'halto-demo-')));
  if (demo) await writeDemoRegion(regionDir, new Date(options.now ?? Date.now()));

  const stack = await startStack({
    databaseUrl,
    regionDir,
    demo,
    now: new Date(options.now ?? Date.now()),
    apiPort: options['api-port'],
    controlPort: options['api-port'] + 1,
    settings: loadEnvironment(),
    serveApp: behind => serveApp({ ...behind, port: options.port }),
  });
  console.log(
    `Halto is serving ${stack.app.services.region.name}.\n  App  ${stack.appUrl}\n  API  ${stack.apiUrl}`,
  );

  await waitForStopSignal();
  await stack.close();
  if (demo) await rm(regionDir, { recursive: true });
});

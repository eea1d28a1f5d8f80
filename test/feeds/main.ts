import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseCLI, startVitest } from 'vitest/node';

const [dir, ...vitestArguments] = process.argv.slice(2);
const dataDir = resolve(process.env.INIT_CWD ?? '.', dir ?? '');

if (!dir || !existsSync(join(dataDir, 'regions'))) {
  console.error(
    'Usage: npm run test:feeds -- DIR [FILTER…], where DIR holds regions/, samples/, cases/, bench/ and standards/.',
  );
  process.exit(1);
}

const { filter, options } = parseCLI(['vitest', 'run', ...vitestArguments]);
const vitest = await startVitest('test', filter, {
  ...options,
  config: join(import.meta.dirname, 'vitest.config.ts'),
  provide: { dataDir },
});
await vitest.exit();

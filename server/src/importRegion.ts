import { resolve } from 'node:path';
import { describeRegion, loadRegion } from '@halto/planner';
import { SetupError } from './errors';
import { importInProcess } from './importInProcess';
import { runCommand } from './lifecycle';
import { DEFAULT_CACHE_DIR, loadEnvironment } from './settings';

const USAGE = 'Usage: npm run region -- DIR, where DIR holds one or more GTFS .zip files.';

await runCommand(async () => {
  const [dir, ...rest] = process.argv.slice(2);
  if (dir === '--help') return console.log(USAGE);
  if (!dir || rest.length > 0) throw new SetupError(USAGE);

  const { CACHE_DIR, INIT_CWD = '.' } = loadEnvironment();
  const started = performance.now();
  let imported = false;

  // npm runs a script in the project's root; INIT_CWD is where the command was typed.
  const region = await loadRegion(resolve(INIT_CWD, dir), {
    cacheDir: CACHE_DIR?.trim() || DEFAULT_CACHE_DIR,
    // No feed is polled here, so none of their secrets has to be set.
    secretOf: name => process.env[name] || 'https://example.org',
    runImport: importInProcess,
    onProgress(step) {
      imported = true;
      console.error(step);
    },
  });

  const seconds = ((performance.now() - started) / 1000).toFixed(1);
  console.error(`${imported ? 'Imported' : 'Read from the cache'} in ${seconds} s.\n`);
  console.log(describeRegion(region));
});

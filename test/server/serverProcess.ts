import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { RegionConfig } from '@halto/planner';
import type { Environment } from '@halto/server';
import { DEVELOPMENT_SETTINGS } from '../../dev/server/settings';
import { spawnServer } from './spawnServer';

export interface ServerProcess {
  url: string;
  /** With no chance to finish what it is doing. */
  kill(): Promise<void>;
}

/** A temporary copy, with `config` laid over region.json. */
export async function copyRegion(
  regionDir: string,
  config: Partial<RegionConfig>,
): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'halto-region-'));
  await cp(regionDir, folder, { recursive: true });

  const file = join(folder, 'region.json');
  await writeFile(file, JSON.stringify({ ...JSON.parse(await readFile(file, 'utf8')), ...config }));
  return folder;
}

/** The production entry point in a process of its own, with `config` laid over region.json. */
export async function startServerProcess(
  regionDir: string,
  config: Partial<RegionConfig>,
  settings: Environment,
): Promise<ServerProcess> {
  const folder = await copyRegion(regionDir, config);
  const fixed = {
    REGION_DIR: folder,
    HOST: '127.0.0.1',
    PORT: '0',
    PLANNER_WORKERS: '1',
    LOG_LEVEL: 'info',
  };

  const server = spawnServer('source', {
    ...process.env,
    ...DEVELOPMENT_SETTINGS,
    ...settings,
    ...fixed,
  });
  const cleanedUp = server.exitCode.then(() => rm(folder, { recursive: true }));

  return { url: await server.url(), kill: () => server.stop('SIGKILL').then(() => cleanedUp) };
}

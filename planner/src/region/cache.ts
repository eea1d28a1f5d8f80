import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pack, unpack } from './packing';

/** The newest two stay whatever their size, so that a server can go back to its last region. */
const KEPT = { leastFiles: 2, mostFiles: 12, mostBytes: 4 * 2 ** 30 };
const READ_BYTES_AT_ONCE = 2 ** 20;
const OWN_FILE = /^[0-9a-f]{32}\.region(\.[0-9a-f-]{36})?$/;

const pathOf = (dir: string, key: string): string => join(dir, `${key.slice(0, 32)}.region`);

/** Null if the file is missing, half-written or damaged. */
export async function readCache(dir: string, key: string): Promise<unknown> {
  const bytes = createReadStream(pathOf(dir, key), { highWaterMark: READ_BYTES_AT_ONCE });
  const value = await unpack(bytes).catch(() => null);
  if (value === null) return null;

  // Marks it as in use. A read-only cache is never pruned, so a failure does no harm.
  await Promise.allSettled([utimes(pathOf(dir, key), new Date(), new Date())]);
  return value;
}

/** Servers that start side by side may all write one key: each renames a whole file into place. */
export async function writeCache(dir: string, key: string, value: object): Promise<void> {
  const draft = `${pathOf(dir, key)}.${randomUUID()}`;
  await mkdir(dir, { recursive: true });

  try {
    await writeFile(draft, pack(value));
    await rename(draft, pathOf(dir, key));
  } finally {
    await rm(draft, { force: true });
  }
  await prune(dir);
}

async function prune(dir: string): Promise<void> {
  const paths = (await readdir(dir))
    .filter(name => OWN_FILE.test(name))
    .map(name => join(dir, name));
  const files = await Promise.all(
    paths.map(async path => {
      const { mtimeMs, size } = await stat(path).catch(() => ({ mtimeMs: 0, size: 0 }));
      return { path, usedAt: mtimeMs, size };
    }),
  );

  let bytes = 0;
  const stale = files
    .sort((a, b) => b.usedAt - a.usedAt)
    .filter(({ size }, newer) => {
      bytes += size;
      return newer >= (bytes > KEPT.mostBytes ? KEPT.leastFiles : KEPT.mostFiles);
    });
  await Promise.allSettled(stale.map(({ path }) => rm(path)));
}

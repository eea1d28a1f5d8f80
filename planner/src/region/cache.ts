import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { sharedCopy } from '../sharedArrays';

const CHECKSUM_BYTES = 32;
const MOST_KEPT_FILES = 12;
const OWN_FILE = /^[0-9a-f]{32}\.region(\.[0-9a-f-]{36})?$/;

// A file is the SHA-256 of the rest, then the value as V8 serialises it.
const pathOf = (dir: string, key: string): string => join(dir, `${key.slice(0, 32)}.region`);
const checksumOf = (bytes: Uint8Array): Buffer => createHash('sha256').update(bytes).digest();

export function pack(value: object): Uint8Array {
  return serialize(value);
}

/** The packed value, with every typed array on memory that worker threads share. */
export function unpack(packed: Uint8Array): unknown {
  return shareArrays(deserialize(packed));
}

function shareArrays(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (ArrayBuffer.isView(value))
    return sharedCopy(value.constructor as Int32ArrayConstructor, value as Int32Array);

  const parts = value as Record<string, unknown>;
  for (const key of Array.isArray(value) ? value.keys() : Object.keys(value))
    parts[key] = shareArrays(parts[key]);
  return value;
}

/** Null if the file is missing, half-written or damaged. */
export async function readCache(dir: string, key: string): Promise<Uint8Array | null> {
  const bytes = await readFile(pathOf(dir, key)).catch(() => Buffer.alloc(0));
  const packed = bytes.subarray(CHECKSUM_BYTES);
  if (!checksumOf(packed).equals(bytes.subarray(0, CHECKSUM_BYTES))) return null;

  // Marks it as in use. A read-only cache is never pruned, so a failure does no harm.
  await Promise.allSettled([utimes(pathOf(dir, key), new Date(), new Date())]);
  return packed;
}

/** Servers that start side by side may all write one key: each renames a whole file into place. */
export async function writeCache(dir: string, key: string, packed: Uint8Array): Promise<void> {
  const draft = `${pathOf(dir, key)}.${randomUUID()}`;
  await mkdir(dir, { recursive: true });

  try {
    await writeFile(draft, [checksumOf(packed), packed]);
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
    paths.map(async path => ({ path, usedAt: (await stat(path).catch(() => null))?.mtimeMs ?? 0 })),
  );

  const stale = files.sort((a, b) => b.usedAt - a.usedAt).slice(MOST_KEPT_FILES);
  await Promise.allSettled(stale.map(({ path }) => rm(path)));
}

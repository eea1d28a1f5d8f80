import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync, type ZipOptions } from 'fflate';
import { onTestFinished } from 'vitest';

type Files = Record<string, string | Uint8Array>;

export function zipOf(files: Files, options: ZipOptions = {}) {
  const entries = Object.entries(files).map(([name, content]) => [name, Buffer.from(content)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: '2027-01-01', ...options }));
}

/** A temporary folder that is removed after the current test. */
export function folderOf(files: Files = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'halto-test-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));

  for (const [name, content] of Object.entries(files)) writeFileSync(join(dir, name), content);
  return dir;
}

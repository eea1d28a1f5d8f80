import { createHash, randomUUID } from 'node:crypto';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { compilerVersion, reopenRegion, type LoadedRegion } from '@halto/planner';
import { createSecrets } from '../../secrets';
import type { Settings } from '../../settings';

/** Another release could not read the region, and so must not be able to open the note either. */
const purpose = (): string => `last good region ${compilerVersion()}`;

function notePath({ cacheDir, regionDir }: Settings): string {
  const name = createHash('sha256').update(resolve(regionDir)).digest('hex').slice(0, 32);
  return join(cacheDir, `${name}.last-good`);
}

/** Notes the region in service, for a start at which its files are broken. */
export async function rememberRegion(settings: Settings, { origin }: LoadedRegion): Promise<void> {
  // Encrypted, since it holds the keys of the live feeds.
  const note = createSecrets(settings.secretKey).encrypt(
    purpose(),
    serialize(origin).toString('base64'),
  );

  const draft = `${notePath(settings)}.${randomUUID()}`;
  await writeFile(draft, note);
  await rename(draft, notePath(settings));
}

/** Null if this release has not served the folder before, or the cache has lost it. */
export async function recallRegion(settings: Settings): Promise<LoadedRegion | null> {
  try {
    const note = await readFile(notePath(settings), 'utf8');
    const origin = Buffer.from(
      createSecrets(settings.secretKey).decrypt(purpose(), note),
      'base64',
    );
    return await reopenRegion(deserialize(origin) as LoadedRegion['origin'], settings.cacheDir);
  } catch {
    return null;
  }
}

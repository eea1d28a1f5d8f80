import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  if (existsSync('.env')) process.loadEnvFile('.env');

  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : NAMES.flatMap(name => folders.map(folder => join(folder, name)));

  const found = candidates.find(existsSync);
  if (!found)
    throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its program.');
  return found;
}

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // For each new window these start renderers that no test uses, at a second of CPU a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, so it repeats what keeps Chromium offline and predictable.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  // With no graphics card, drawing pages through an emulated one is slow. WebGL still works.
  '--disable-gpu-rasterization',
  '--disable-gpu-compositing',
  `--disable-features=${UNWANTED_FEATURES.join()}`,
];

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

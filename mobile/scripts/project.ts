import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

export const mobileDir = join(__dirname, '..');
export const repository = join(mobileDir, '..');
export const distDir = join(mobileDir, 'dist');

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

export function bundleOf(platform: Platform): string {
  return join(distDir, `index.${platform}.bundle`);
}

/** Runs React Native's command line in the app's folder, and gives what it printed. */
export function reactNative(...commandLine: string[]): string {
  const cli = join(require.resolve('react-native/package.json'), '../cli.js');

  const { status, stdout } = spawnSync(process.execPath, [cli, ...commandLine], {
    cwd: mobileDir,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // It has already said why.
  if (status !== 0) process.exit(1);

  return stdout;
}

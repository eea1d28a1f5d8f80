import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { repository } from '../project';

const binaries: Partial<Record<string, string>> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** Null on a machine for which React Native ships no compiler. */
export function compilerProblems(bundle: string): string[] | null {
  const binary = binaries[`${process.platform} ${process.arch}`];
  if (!binary) return null;

  const { status, stderr, error } = spawnSync(
    join(repository, 'node_modules/hermes-compiler/hermesc', binary),
    ['-emit-binary', '-O', '-w', '-max-diagnostic-width=80', '-out', `${bundle}.hbc`, bundle],
    { encoding: 'utf8' },
  );
  return status === 0 ? [] : [error?.message ?? stderr];
}

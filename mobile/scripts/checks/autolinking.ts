import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { platforms, reactNative, repository, type Platform } from '../project';

interface Config {
  project: Partial<Record<Platform, unknown>>;
  dependencies: Partial<Record<string, { platforms: Partial<Record<Platform, unknown>> }>>;
}

function folderOf(library: string): string {
  return join(repository, 'node_modules', library);
}

export function autolinkingProblems(): string[] {
  const libraries = Object.keys(dependencies).filter(name => name !== 'react-native');

  // The Gradle files and the Podfile name paths in the root's node_modules.
  const misplaced = libraries.filter(library => !existsSync(folderOf(library)));
  if (misplaced.length > 0)
    return misplaced.map(library => `${library} is not installed at the root.`);

  const config: Config = JSON.parse(reactNative('config'));
  const withNativeCode = libraries.filter(library =>
    readdirSync(folderOf(library)).some(file => file.endsWith('.podspec')),
  );

  return platforms.flatMap(platform => {
    if (!config.project[platform]) return [`The ${platform} project was not found.`];

    return withNativeCode
      .filter(library => !config.dependencies[library]?.platforms[platform])
      .map(library => `${library} is not linked on ${platform}.`);
  });
}

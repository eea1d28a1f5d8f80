import { readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import { repository } from '../project';

/** The files that went into a build, as paths from the repository's root. */
export function sourcesOf(sourceMap: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMap, 'utf8'));

  return sources.map(source =>
    relative(repository, resolve(dirname(sourceMap), source)).replaceAll('\\', '/'),
  );
}

export function standInProblems(sources: string[]): string[] {
  return sources
    .map(source => source.replace(/^node_modules\/@halto\//, ''))
    .filter(
      source =>
        /^(dev|test)\//.test(source) || /^(?!node_modules).*(__tests__|\.stories\.)/.test(source),
    )
    .map(source => `It holds ${source}.`);
}

export function reactProblems(sources: string[]): string[] {
  const copies = new Set(
    sources.flatMap(source => source.match(/^.*node_modules\/react(?=\/)/) ?? []),
  );

  return copies.size === 1 ? [] : [`It holds ${copies.size} Reacts: ${[...copies].join(', ')}`];
}

import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const IMPORTS = /^(?:import|export) (?!type )[^;'"]*from ['"]([^'"]+)['"]/gm;

/**
 * A hash of a module, the modules behind it and the versions of their libraries. It stands in for
 * a format number, which someone would have to remember to raise.
 */
export function codeFingerprint(moduleUrl: string): string {
  const hash = createHash('sha256');
  const files = new Set([fileURLToPath(moduleUrl)]);

  for (const file of files) {
    const code = readFileSync(file, 'utf8');
    hash.update(code);

    for (const [, specifier] of code.matchAll(IMPORTS)) {
      const imported = candidatesFor(specifier, file).find(isFile);
      if (imported) files.add(imported);
    }
  }
  return hash.digest('hex');
}

function candidatesFor(specifier: string, importer: string): string[] {
  if (specifier.startsWith('.')) {
    return ['', '.ts', '/index.ts'].map(ending => join(dirname(importer), specifier + ending));
  }

  const library = specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');
  const folders = createRequire(importer).resolve.paths(library) ?? [];
  return folders.map(folder => join(folder, library, 'package.json'));
}

function isFile(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isFile() ?? false;
}

import { rm } from 'node:fs/promises';
import { compilerVersion } from '@halto/planner';
import { build } from 'esbuild';
import contract from '../contract/package.json' with { type: 'json' };
import planner from '../planner/package.json' with { type: 'json' };
import server from './package.json' with { type: 'json' };

// The workspaces are TypeScript and go into the bundle. Libraries load from node_modules.
const libraries = [contract, planner, server]
  .flatMap(workspace => Object.keys(workspace.dependencies))
  .filter(name => !name.startsWith('@halto/'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/importRegion.ts', 'src/*Worker.ts'],
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: libraries,
  // Lets the built server use a cache that `npm run region` filled from the source.
  define: { BUILT_COMPILER_VERSION: JSON.stringify(compilerVersion()) },
  logLevel: 'warning',
});

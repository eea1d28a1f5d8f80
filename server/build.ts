import { rm } from 'node:fs/promises';
import { compilerVersion } from '@halto/planner';
import { build } from 'esbuild';
import contract from '../contract/package.json' with { type: 'json' };
import planner from '../planner/package.json' with { type: 'json' };
import server from './package.json' with { type: 'json' };

// These come as hundreds of small files, which would take a second to load at every start.
const BUNDLED_LIBRARIES = [
  '@hono/zod-openapi',
  'date-fns',
  'date-fns-tz',
  'drizzle-orm',
  'hono',
  'jose',
  'openid-client',
  'zod',
];

// The workspaces are TypeScript and go into the bundle too. The rest load from node_modules.
const libraries = [contract, planner, server]
  .flatMap(workspace => Object.keys(workspace.dependencies))
  .filter(name => !name.startsWith('@halto/') && !BUNDLED_LIBRARIES.includes(name));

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

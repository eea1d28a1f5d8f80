import { mkdirSync, rmSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { bundleOf, distDir, mobileDir, platforms, reactNative, repository } from './project';

rmSync(distDir, { recursive: true, force: true });
mkdirSync(distDir);

for (const platform of platforms) {
  const bundle = bundleOf(platform);
  console.log(`Bundling for ${platform}…`);

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    `--entry-file=${join(mobileDir, 'index.js')}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(distDir, platform)}`,
  );
  console.log(`${relative(repository, bundle)}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB`);
}

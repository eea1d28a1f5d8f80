import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { autolinkingProblems } from './checks/autolinking';
import { hermesApiProblems } from './checks/hermesApis';
import { compilerProblems } from './checks/hermesCompiler';
import { nativeProjectProblems } from './checks/nativeProjects';
import { reactProblems, sourcesOf, standInProblems } from './checks/sources';
import { bundleOf, mobileDir, platforms, repository } from './project';

const LARGEST_BUNDLE_MB = 5.5;
const serverDist = join(repository, 'server/dist');

function report(claim: string, problems: string[] | null): void {
  if (!problems) return console.log(`not run ${claim}, since this machine cannot check it`);

  console.log(`${problems.length === 0 ? 'ok     ' : 'FAILED '} ${claim}`);
  problems.forEach(problem => console.log(`          ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

if (![...platforms.map(bundleOf), join(serverDist, 'main.js.map')].every(existsSync)) {
  console.error('There is no release to check. Run `npm run build && npm run bundle` first.');
  process.exit(1);
}

for (const platform of platforms) {
  const bundle = bundleOf(platform);
  const megabytes = statSync(bundle).size / 1e6;
  const sources = sourcesOf(`${bundle}.map`);

  report(
    `${platform}: under ${LARGEST_BUNDLE_MB} MB`,
    megabytes < LARGEST_BUNDLE_MB ? [] : [`It has ${megabytes.toFixed(2)} MB.`],
  );
  report(`${platform}: one React`, reactProblems(sources));
  report(`${platform}: nothing from dev/ or test/`, standInProblems(sources));
  report(`${platform}: compiles with hermesc`, compilerProblems(bundle));
}

const serverSources = readdirSync(serverDist, { recursive: true, encoding: 'utf8' })
  .filter(file => file.endsWith('.map'))
  .flatMap(file => sourcesOf(join(serverDist, file)));

report('server: nothing from dev/ or test/', standInProblems(serverSources));
report('every native library is linked on both phones', autolinkingProblems());
report('both native projects are in step with the app', nativeProjectProblems());
report('the app uses no API that Hermes lacks', hermesApiProblems([join(mobileDir, 'index.js')]));

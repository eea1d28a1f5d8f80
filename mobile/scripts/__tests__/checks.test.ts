import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { hermesApiProblems } from '../checks/hermesApis';
import { reactProblems, standInProblems } from '../checks/sources';

test('names stand-ins, tests and stories, but not folders of libraries', () => {
  const ours = ['dev/app/localPush.ts', 'test/api/index.ts', 'mobile/src/Plan.stories.tsx'];
  const fine = ['mobile/src/device/map.ts', 'node_modules/some-library/dev/index.js'];

  expect(standInProblems([...fine, ...ours])).toEqual(ours.map(file => `It holds ${file}.`));
});

test('wants exactly one React', () => {
  const one = [
    'node_modules/react/index.js',
    'node_modules/react/jsx-runtime.js',
    'node_modules/react-native/index.js',
  ];

  expect(reactProblems(one)).toEqual([]);
  expect(reactProblems([...one, 'mobile/node_modules/react/index.js'])).toHaveLength(1);
  expect(reactProblems([])).toHaveLength(1);
});

test('finds what Node and browsers have and a phone lacks', () => {
  const folder = mkdtempSync(join(tmpdir(), 'halto-hermes-'));
  const entry = join(folder, 'entry.ts');
  writeFileSync(
    entry,
    `export const missing = [[1].toSorted(), Object.groupBy, new Intl.ListFormat(), document, Buffer];
     export const present = [[1].at(-1), [1].findLast(Boolean), new Intl.DateTimeFormat(), setTimeout];
     console.warn(new AbortController().signal.aborted, { toSorted: 1 }.toSorted);`,
  );

  const names = hermesApiProblems([entry]).map(problem => problem.split(' uses ')[1]);
  rmSync(folder, { recursive: true });

  expect(names).toEqual(['groupBy', 'document', 'Buffer', 'toSorted', 'ListFormat']);
});

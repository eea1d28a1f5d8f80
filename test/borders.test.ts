import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

async function brokenRules(filePath: string, source: string): Promise<(string | null)[]> {
  const [{ messages }] = await eslint.lintText(source, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

// feature.ts imports the settings, and takes only a type from them.
test.each([
  "import type { Services } from '../feature';\nexport type Settings = Services;",
  "export type { Services } from '../feature';",
  "export { createCarshare } from '../features/carshare';",
])('lint sees the cycle when the settings hold %j', async source => {
  expect(await brokenRules('server/src/settings/index.ts', source)).toEqual(['import-x/no-cycle']);
});

test.each([
  ['store', 'api'],
  ['store', 'navigation'],
  ['api', 'navigation'],
])("the app's %s may not import its %s", async (lower, upper) => {
  expect(await brokenRules(`mobile/src/${lower}/new.ts`, `import '../${upper}';`)).toEqual([
    'import-x/no-restricted-paths',
  ]);
});

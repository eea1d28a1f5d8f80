import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

// feature.ts imports the settings, and takes only a type from them.
test.each([
  "import type { Services } from '../feature';\nexport type Settings = Services;",
  "export type { Services } from '../feature';",
  "export { createCarshare } from '../features/carshare';",
])('lint sees the cycle when the settings hold %j', async source => {
  const [{ messages }] = await eslint.lintText(source, {
    filePath: 'server/src/settings/index.ts',
  });

  expect(messages.map(({ ruleId }) => ruleId)).toEqual(['import-x/no-cycle']);
});

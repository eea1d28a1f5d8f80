import { join } from 'node:path';
import config from '../../metro.config';

jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({}),
  mergeConfig: (_defaults, ours) => ours,
}));

test("a phone loads the app's own modules at the start, and libraries on first use", async () => {
  const { blockList } = (await config.transformer.getTransformOptions()).transform.inlineRequires;
  const isEager = (file: string) => join(__dirname, '../..', file) in blockList;

  expect(isEager('App.tsx')).toBe(true);
  expect(isEager('src/navigation/features.ts')).toBe(true);
  expect(isEager('../node_modules/react-native-worklets/src/index.ts')).toBe(false);
});

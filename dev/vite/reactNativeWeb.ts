import { transformAsync } from '@babel/core';
import type { Plugin, UserConfig } from 'vite';

const sourceExtensions = ['.mjs', '.js', '.ts', '.jsx', '.tsx'];
// Libraries ship their own browser builds as `.web.*` files.
const extensions = [
  ...sourceExtensions.map(ending => `.web${ending}`),
  ...sourceExtensions,
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this Babel plugin, the app's animated styles do nothing in a build. */
function worklets(): Plugin {
  return {
    name: 'halto:worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

/** What Vite needs to run React Native code in a browser, for the app and for Storybook. */
export function reactNativeWeb({ development }: { development: boolean }): UserConfig {
  return {
    plugins: [worklets()],
    define: { __DEV__: JSON.stringify(development), global: 'globalThis' },
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
    build: { rolldownOptions: { moduleTypes } },
  };
}

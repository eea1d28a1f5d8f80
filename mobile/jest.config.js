const { availableParallelism } = require('node:os');

// Only Babel reads React Native's Flow. SWC compiles everything else many times faster.
const flowLibraries = '(react-native|@react-native|@react-native-community/datetimepicker)';

const untranspiledLibraries = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'date-fns-tz',
  'lucide-react-native',
];

const babelOptions = {
  configFile: false,
  presets: [['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }]],
};

/** An import that matches `lazy` loads on first use, as Metro has it for libraries. */
function swc(parser, lazy) {
  const jsc = { parser, target: 'es2022', transform: { react: { runtime: 'automatic' } } };
  return ['@swc/jest', { jsc, module: { lazy: { patterns: [lazy] } } }];
}

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  transform: {
    [`node_modules/${flowLibraries}/.+\\.js$`]: ['babel-jest', babelOptions],
    '\\.m?js$': swc({ syntax: 'ecmascript', jsx: true }, '.'),
    '\\.tsx?$': swc({ syntax: 'typescript' }, '^(lucide|@shopify|react-native-qrcode)'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledLibraries.join('|')})/)`],
  // Its CommonJS build loads all 300 modules of date-fns at once.
  moduleNameMapper: { '^date-fns-tz($|/.+)': '<rootDir>/../node_modules/date-fns-tz/dist/esm$1' },
  // Globals are slow to look up in Jest's sandbox, and React uses these for every element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math', 'JSON', 'Reflect', 'Promise'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/../test/app/setup.ts'],
  // By default Jest leaves a core unused, which on two cores doubles the time.
  maxWorkers: Math.min(availableParallelism(), 4),
  testTimeout: 90_000,
};

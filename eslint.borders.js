import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const root = import.meta.dirname;
const workspaces = ['contract', 'planner', 'server', 'mobile', 'dev', 'test', 'bench'];

const mayImport = {
  contract: [],
  planner: ['contract'],
  server: ['contract', 'planner'],
  mobile: ['contract'],
};

const phoneOnlyLibraries = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-tts',
  'react-native-webview',
];

const workspaceZones = Object.entries(mayImport).map(([name, allowed]) => ({
  target: name,
  from: workspaces.filter(other => other !== name && !allowed.includes(other)),
  message: `${name} may import ${allowed.join(' and ') || 'no other workspace'}.`,
}));

/** `entries` are the files of a feature that the code around the features may import too. */
function featureZones(source, entries) {
  const folder = `${source}/features`;
  return readdirSync(join(root, folder)).flatMap(feature => [
    {
      target: `${folder}/!(${feature})/**`,
      from: `${folder}/${feature}`,
      except: ['./index.ts'],
      message: 'A feature reaches another only through its index.ts.',
    },
    {
      target: [`${source}/*`, `${source}/!(features)/**`],
      from: `${folder}/${feature}`,
      except: ['./index.ts', ...entries],
      message: 'A feature is reached through its index.ts.',
    },
  ]);
}

/** The import rules of docs/architecture.md, for all product code but `ignores`. */
export function borders(ignores) {
  const zones = [
    ...workspaceZones,
    ...featureZones('server/src', ['./worker.ts']),
    ...featureZones('mobile/src', ['./routes.ts']),
    { target: workspaces, from: '**/__tests__/**', message: 'Product code uses no test code.' },
    {
      target: ['mobile/App.tsx', 'mobile/src/!(device)/**', 'mobile/src/device/*'],
      from: 'mobile/src/device/native',
      message: 'The entry point hands the device in.',
    },
    {
      target: 'mobile/src/store',
      from: ['mobile/src/api', 'mobile/src/navigation'],
      message: 'api and navigation build on store.',
    },
    {
      target: 'mobile/src/api',
      from: 'mobile/src/navigation',
      message: 'navigation builds on api.',
    },
  ];

  return [
    {
      files: ['{contract,planner,server,mobile}/src/**/*.{ts,tsx}', 'mobile/{App.tsx,index.js}'],
      ignores,
      rules: {
        'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
        'import-x/no-relative-packages': 'error',
        'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }],
      },
    },
    {
      files: ['mobile/src/**/*.{ts,tsx}', 'mobile/App.tsx'],
      ignores: [...ignores, 'mobile/src/device/native/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: phoneOnlyLibraries }] },
    },
  ];
}

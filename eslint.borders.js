import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const root = import.meta.dirname;
const workspaces = ['contract', 'planner', 'server', 'mobile', 'dev', 'test'];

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

function featureZones(folder) {
  const features = existsSync(join(root, folder)) ? readdirSync(join(root, folder)) : [];
  return features.map(feature => ({
    target: `${folder}/!(${feature})/**`,
    from: `${folder}/${feature}`,
    except: ['./index.ts'],
    message: 'A feature reaches another only through its index.ts.',
  }));
}

/** The import rules of docs/architecture.md, for all product code but `ignores`. */
export function borders(ignores) {
  const zones = [
    ...workspaceZones,
    ...featureZones('server/src/features'),
    ...featureZones('mobile/src/features'),
  ];

  return [
    {
      files: ['{contract,planner,server,mobile}/src/**/*.{ts,tsx}', 'mobile/{App.tsx,index.js}'],
      ignores,
      rules: {
        'import-x/no-restricted-paths': ['error', { basePath: root, zones }],
        'import-x/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: ['mobile/src/**/*.{ts,tsx}', 'mobile/App.tsx'],
      ignores: [...ignores, 'mobile/src/device/native/**'],
      rules: { 'no-restricted-imports': ['error', ...phoneOnlyLibraries] },
    },
  ];
}

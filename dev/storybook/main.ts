import type { StorybookConfig } from '@storybook/react-vite';
import { mergeConfig } from 'vite';
import { reactNativeWeb } from '../vite/reactNativeWeb.ts';

const config: StorybookConfig = {
  framework: '@storybook/react-vite',
  stories: ['../../mobile/src/**/*.stories.tsx'],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  typescript: { reactDocgen: false },
  viteFinal: (vite, { configType }) =>
    mergeConfig(vite, reactNativeWeb({ development: configType === 'DEVELOPMENT' })),
};

export default config;

import { LANGUAGES } from '@halto/contract';
import type { Preview } from '@storybook/react-vite';
import { speakOneOf } from '../../mobile/src/language';
import { rememberRegion } from '../../mobile/src/store/region';
import { region } from '../../test/fixtures';
import { browserDevice } from '../browser/device';
import '../browser/fonts.css';
import '../browser/phone/phone.css';
import { updatePhone } from '../browser/phone/store';
import './preview.css';
import { StoryFrame } from './StoryFrame';

// Storybook has no server to draw map tiles from.
updatePhone({ tilesFail: true });

const viewports = {
  phone: { name: 'Phone', styles: { width: '390px', height: '844px' } },
  smallPhone: { name: 'Small phone', styles: { width: '320px', height: '568px' } },
};

const preview: Preview = {
  parameters: { layout: 'fullscreen', viewport: { options: viewports } },
  globalTypes: {
    scheme: { toolbar: { title: 'Theme', icon: 'mirror', items: ['light', 'dark'] } },
    language: { toolbar: { icon: 'globe', items: LANGUAGES, dynamicTitle: true } },
  },
  initialGlobals: { viewport: { value: 'phone' }, language: 'en' },
  beforeEach({ globals }) {
    speakOneOf([globals.language]);
    rememberRegion(region);
  },
  decorators: [
    (Story, { globals, parameters }) => (
      <StoryFrame
        key={globals.language}
        device={browserDevice}
        scheme={globals.scheme}
        isTab={parameters.isTab}
      >
        <Story />
      </StoryFrame>
    ),
  ],
};

export default preview;

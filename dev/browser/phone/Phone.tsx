import type { ReactElement } from 'react';
import { App } from '../../../mobile/App';
import type { Device } from '../../../mobile/src/device';
import { ThemeProvider } from '../../../mobile/src/theme/useTheme';
import { createLocalBilling } from '../../app/billing';
import { browserDevice } from '../device';
import { usePhone } from './store';

const { billing, PaymentSheet } = createLocalBilling(location.origin);

const withMap: Device = { ...browserDevice, billing };
const withoutMap: Device = { ...withMap, Map: null };

export function Phone(): ReactElement {
  const hasMapsKey = usePhone(phone => phone.hasMapsKey);
  // A phone starts its apps anew when its language changes.
  const language = usePhone(phone => phone.language);
  const scheme = usePhone(phone => phone.scheme);

  return (
    <ThemeProvider scheme={scheme === 'system' ? undefined : scheme}>
      <App
        key={language}
        device={hasMapsKey ? withMap : withoutMap}
        apiUrl={`${location.origin}/api`}
      />
      <PaymentSheet />
    </ThemeProvider>
  );
}

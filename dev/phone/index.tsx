import { useState, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../mobile/App';
import { name } from '../../mobile/app.json';
import { nativeDevice, type LaunchProps } from '../../mobile/src/device/native';
import { createLocalBilling } from '../app/billing';
import { createLocalPush } from '../app/localPush';

/** The page of `npm run dev`, which passes calls on to the API and the control server. */
const DEV_URL = 'http://localhost:5173';

const { billing, PaymentSheet } = createLocalBilling(DEV_URL);

function Debug({ apiUrl, hasMapsKey }: LaunchProps): ReactElement {
  const [device] = useState(() => {
    const phone = nativeDevice(hasMapsKey);
    return { ...phone, billing, push: createLocalPush(phone.notifications) };
  });

  return (
    <>
      <App device={device} apiUrl={apiUrl || `${DEV_URL}/api`} />
      <PaymentSheet />
    </>
  );
}

AppRegistry.registerComponent(name, () => Debug);

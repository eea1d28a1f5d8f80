import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { DeviceContext, type Device } from './src/device';

interface AppProps {
  device: Device;
  apiUrl: string;
}

export function App({ device }: AppProps): ReactElement {
  return (
    <DeviceContext value={device}>
      <Text>Halto</Text>
    </DeviceContext>
  );
}

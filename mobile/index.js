import { useMemo } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { nativeDevice } from './src/device/native';

// A publisher adds its own `billing` and `push` to the device here.
function Release({ apiUrl, hasMapsKey }) {
  const device = useMemo(() => nativeDevice(hasMapsKey), [hasMapsKey]);

  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(name, () => Release);

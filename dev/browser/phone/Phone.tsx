import type { ReactElement } from 'react';
import { App } from '../../../mobile/App';
import type { Device } from '../../../mobile/src/device';
import { browserDevice } from '../device';
import { usePhone } from './store';

const withMap: Device = browserDevice;
const withoutMap: Device = { ...withMap, Map: null };

export function Phone(): ReactElement {
  const hasMapsKey = usePhone(phone => phone.hasMapsKey);

  return <App device={hasMapsKey ? withMap : withoutMap} apiUrl={`${location.origin}/api`} />;
}

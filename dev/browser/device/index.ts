import type { Device } from '../../../mobile/src/device';
import { createLocalPush } from '../../app/localPush';
import { simulateDevice } from '../../app/simulatedPhone/device';
import { browserPhone } from '../phone/store';
import { DateTimePicker } from './DateTimePicker';
import { LazyMap } from './map/LazyMap';
import { WebPage } from './WebPage';

const simulated = simulateDevice(browserPhone);

export const browserDevice: Device = {
  ...simulated,
  Map: LazyMap,
  WebPage,
  DateTimePicker,
  push: createLocalPush(simulated.notifications),
};

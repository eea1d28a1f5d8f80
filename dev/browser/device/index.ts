import type { Device } from '../../../mobile/src/device';
import { createLocalPush } from '../../app/localPush';
import { logEvent, readPhone, updatePhone, watchPhone } from '../phone/store';
import { DateTimePicker } from './DateTimePicker';
import { locationService } from './location';
import { LazyMap } from './map/LazyMap';
import { notifications } from './notifications';
import { speech } from './speech';
import { WebPage } from './WebPage';

export const browserDevice: Device = {
  Map: LazyMap,
  WebPage,
  DateTimePicker,
  location: locationService,
  keystore: {
    read: async () => readPhone().token,
    write: async token => updatePhone({ token }),
    clear: async () => updatePhone({ token: null }),
  },
  speech,
  notifications,
  vibrate: () => logEvent({ kind: 'vibrated', text: '' }),
  watchConnection(listener) {
    listener(readPhone().online);
    return watchPhone(phone => phone.online, listener);
  },
  openUrl: async url => logEvent({ kind: 'opened', text: url }),
  openSettings: async () => logEvent({ kind: 'opened', text: 'Settings' }),
  billing: null,
  push: createLocalPush(notifications),
};

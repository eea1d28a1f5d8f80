import { currentCatalogue } from '@halto/contract';
import type { Device } from '../../../mobile/src/device';
import type { PhoneControls } from './controls';
import { simulateLocation } from './location';
import { simulateNotifications } from './notifications';

/** A simulated phone as the app sees it. The browser and Jest each add their own views. */
export function simulateDevice(
  phone: PhoneControls,
): Omit<Device, 'Map' | 'WebPage' | 'DateTimePicker'> {
  const { read, update, watch, log } = phone;

  return {
    languages: () => [read().language],
    location: simulateLocation(phone),
    notifications: simulateNotifications(phone),
    keystore: {
      read: async () => read().token,
      write: async token => update({ token }),
      clear: async () => update({ token: null }),
    },
    speech: {
      async speak(text) {
        log({ kind: 'spoke', text });
        if (!read().speaksAloud) return;

        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = currentCatalogue().locale;
        speechSynthesis.speak(utterance);
      },
      stop() {
        if (read().speaksAloud) speechSynthesis.cancel();
      },
    },
    vibrate: () => log({ kind: 'vibrated', text: '' }),
    watchConnection(listener) {
      listener(read().online);
      return watch(({ online }) => online, listener);
    },
    openUrl: async url => log({ kind: 'opened', text: url }),
    openSettings: async () => log({ kind: 'opened', text: 'Settings' }),
    share: async text => log({ kind: 'shared', text }),
    billing: null,
    push: null,
  };
}

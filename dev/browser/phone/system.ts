import type { Point } from '@halto/contract';
import { shallow } from 'zustand/shallow';
import { deliverDueNotifications } from '../../app/simulatedPhone/notifications';
import { offlineCookie } from '../../vite/offlineCookie';
import { readStartPoint } from '../region';
import { browserPhone, movePhone, readPhone, updatePhone, watchPhone } from './store';

function connect(online: boolean): void {
  document.cookie = `${offlineCookie(Number(location.port))}; path=/${online ? '; max-age=0' : ''}`;
}

/** In a browser, React Native's AppState follows the page's visibility. */
function leaveAndReturn(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));

  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

function enterRegion(start: Point): void {
  const { position, startPoint } = readPhone();
  if (!position || (startPoint && !shallow(startPoint, start))) movePhone(start);

  updatePhone({ startPoint: start });
}

/** Does what a phone's operating system does round the app. */
export async function startSystem(): Promise<void> {
  connect(readPhone().online);
  watchPhone(phone => phone.online, connect);
  watchPhone(phone => phone.returnsToFront, leaveAndReturn);
  setInterval(() => deliverDueNotifications(browserPhone), 1000);

  // With the server away, the app starts all the same and says so itself.
  await readStartPoint().then(enterRegion, () => undefined);
}

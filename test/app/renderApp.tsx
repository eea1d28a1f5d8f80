import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { App } from '../../mobile/App';
import { queryClient } from '../../mobile/src/api/queryClient';
import type { Device, LocationPermission } from '../../mobile/src/device';
import { navigationRef } from '../../mobile/src/navigation';
import { startSession } from '../../mobile/src/store';
import type { TestApi } from '../api';
import { rider } from '../fixtures';
import { resetStores } from './resettableZustand';
import { startApi } from './startApi';
import { createTestDevice, type PhonePreset } from './testDevice';

// Drawings are a large part of each screen's cost. The stories render them for real.
jest.mock('react-native-svg', () => {
  const shapes = [
    'Circle',
    'Defs',
    'G',
    'Line',
    'LinearGradient',
    'Path',
    'Pattern',
    'Rect',
    'Stop',
  ];
  return {
    __esModule: true,
    default: 'Svg',
    ...Object.fromEntries(shapes.map(name => [name, name])),
  };
});
jest.mock('react-native-svg/css', () => ({}));
jest.mock('../../mobile/src/components/ui/Icon', () => ({ Icon: 'Icon', IconTile: 'IconTile' }));

interface AppOptions {
  signedIn?: boolean;
  phone?: PhonePreset;
  device?: Partial<Device>;
  /** Runs before the app starts, to set the stand-in or a store up. */
  prepare?: (api: TestApi) => unknown;
}

// A timer that waits to collect a query or a mutation would keep Jest from ending.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

async function closeApp() {
  await cleanupAsync();
  queryClient.clear();
}

afterEach(closeApp);

function inAct<Args extends unknown[]>(change: (...args: Args) => unknown) {
  return (...args: Args) => act(async () => void change(...args));
}

/** Opens the whole app on a test phone, against a new stand-in. */
export async function renderApp(options: AppOptions = {}) {
  const api = await startApi();
  const { device, phone } = createTestDevice(options.phone);
  device.watchConnection(online => (api.reachable = online));
  Object.assign(device, options.device);

  if (options.signedIn) {
    const token = randomUUID();
    phone.update({ token });
    api.sessions.set(token, { ...rider });
    await startSession({ token, user: rider });
  }
  await options.prepare?.(api);

  async function launch() {
    render(<App device={device} apiUrl={api.url} />);
    await screen.findByText('Where to?', { includeHiddenElements: true });
  }
  await launch();

  return {
    api,
    device,
    phone: {
      get state() {
        return phone.read();
      },
      set: inAct(phone.update),
      setOnline: inAct((online: boolean) => phone.update({ online })),
      setPermission: inAct((level: LocationPermission) =>
        phone.update({ locationPermission: level }),
      ),
      moveTo: inAct(phone.moveTo),
      bringToFront: inAct(() => [false, true].forEach(inFront => focusManager.setFocused(inFront))),
    },

    open: inAct((name: any, params?: object) => navigationRef.navigate(name, params)),

    /** A cold start: only what the phone stored is still there. */
    async restart() {
      await closeApp();
      const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
      await resetStores();
      await AsyncStorage.setMany(stored as Record<string, string>);
      await launch();
    },
  };
}

/** Waits for an enabled control with this name, and presses it. */
export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

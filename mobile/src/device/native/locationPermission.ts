import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { createQueue } from '../../utils/queue';
import type { LocationPermission, LocationService } from '../location';

export type PermissionService = Pick<
  LocationService,
  'permission' | 'requestPermission' | 'onPermissionChange'
>;

interface SystemPermission {
  read(): Promise<LocationPermission>;
  askWhileUsing(): Promise<unknown>;
  askAlways(): Promise<unknown>;
}

const { ANDROID, IOS } = PERMISSIONS;

const ios: SystemPermission = {
  async read() {
    if ((await check(IOS.LOCATION_ALWAYS)) === 'granted') return 'always';

    const status = await check(IOS.LOCATION_WHEN_IN_USE);
    if (status === 'granted') return 'whileUsing';
    // The library's "denied" means that the rider can still be asked.
    return status === 'denied' ? 'undetermined' : 'denied';
  },
  askWhileUsing: () => request(IOS.LOCATION_WHEN_IN_USE),
  askAlways: () => request(IOS.LOCATION_ALWAYS),
};

// Android reports a refusal just like a question never asked, so the app remembers it.
const REFUSED_KEY = 'halto.locationRefused.v1';

const android: SystemPermission = {
  async read() {
    // A rider who shares only an approximate position has granted this one too.
    if ((await check(ANDROID.ACCESS_COARSE_LOCATION)) !== 'granted') {
      return (await AsyncStorage.getItem(REFUSED_KEY)) ? 'denied' : 'undetermined';
    }
    await AsyncStorage.removeItem(REFUSED_KEY);

    // Before Android 10 it is "unavailable", since every grant covers the background.
    const background = await check(ANDROID.ACCESS_BACKGROUND_LOCATION);
    return background === 'granted' || background === 'unavailable' ? 'always' : 'whileUsing';
  },
  async askWhileUsing() {
    const answers = await requestMultiple([
      ANDROID.ACCESS_FINE_LOCATION,
      ANDROID.ACCESS_COARSE_LOCATION,
    ]);
    if (answers[ANDROID.ACCESS_COARSE_LOCATION] !== 'granted')
      await AsyncStorage.setItem(REFUSED_KEY, 'yes');
  },
  askAlways: () => request(ANDROID.ACCESS_BACKGROUND_LOCATION),
};

export function createLocationPermission(): PermissionService {
  const system = Platform.OS === 'ios' ? ios : android;
  const listeners = new Set<(permission: LocationPermission) => void>();
  // Android answers a second question with a refusal while the first is on screen.
  const inTurn = createQueue();
  let known: LocationPermission | undefined;

  async function permission(): Promise<LocationPermission> {
    const current = await system.read();
    if (current !== known) {
      known = current;
      listeners.forEach(listener => listener(current));
    }
    return current;
  }

  // The rider may come back from the system's settings.
  AppState.addEventListener('change', state => {
    if (state === 'active') void permission();
  });

  return {
    permission,

    // Both systems offer "always" only to a rider who has allowed "while using".
    requestPermission: level =>
      inTurn(async () => {
        await system.askWhileUsing();
        if (level === 'always' && (await permission()) === 'whileUsing') await system.askAlways();
        return permission();
      }),

    onPermissionChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

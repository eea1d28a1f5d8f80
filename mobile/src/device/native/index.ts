import NetInfo from '@react-native-community/netinfo';
import { Linking, Share, Vibration } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { Device } from '../device';
import { DateTimePicker } from './DateTimePicker';
import { GoogleMap } from './GoogleMap';
import { keystore } from './keystore';
import { createLocationService } from './location';
import { createLocationPermission } from './locationPermission';
import { createForegroundService, createNotifications } from './notifications';
import { createSpeech } from './speech';
import { WebPage } from './WebPage';

/** The build settings that MainActivity.kt and SceneDelegate.swift pass to the root component. */
export interface LaunchProps {
  apiUrl: string;
  hasMapsKey: boolean;
}

const TWO_PULSES = [0, 400, 200, 400];

// By default an iPhone would call a Google address every minute, for an answer that is not used.
NetInfo.configure({ reachabilityShouldRun: () => false });

// A phone has one location watch and one foreground service, which outlive Android's activity.
const services = {
  location: createLocationService(createLocationPermission(), createForegroundService()),
  notifications: createNotifications(),
  speech: createSpeech(),
};

export function nativeDevice(hasMapsKey: boolean): Device {
  return {
    ...services,
    // Google's map crashes the app when it is mounted with no key.
    Map: hasMapsKey ? GoogleMap : null,
    WebPage,
    DateTimePicker,
    keystore,
    languages: () => getLocales().map(({ languageTag }) => languageTag),
    vibrate: () => Vibration.vibrate(TWO_PULSES),
    // While the state is unknown, calls are worth trying.
    watchConnection: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    openUrl: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    share: async message => void (await Share.share({ message })),
    billing: null,
    push: null,
  };
}

import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { Position } from '../location';

export const FRESH_FIX_MS = 30_000;

const ignore = (): void => undefined;

/** Starts the phone's one watch. Needs the location permission. Returns a function that stops it. */
export function startGps(onFix: (position: Position) => void, onTrouble: () => void): () => void {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    locationProvider: 'playServices',
  });

  const watch = Geolocation.watchPosition(
    ({ coords, timestamp }) => {
      // On iOS a watch ignores maximumAge, and starts with the last fix however old.
      if (Platform.OS === 'ios' && Date.now() - timestamp > FRESH_FIX_MS) return;

      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyMetres: coords.accuracy,
        metresPerSecond: coords.speed === null || coords.speed < 0 ? null : coords.speed,
        timestamp,
      });
    },
    onTrouble,
    // With no distance filter, fixes keep coming at a standstill, which is how a trip ends.
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 3000,
      maximumAge: FRESH_FIX_MS,
      timeout: FRESH_FIX_MS,
    },
  );

  return () => Geolocation.clearWatch(watch);
}

/**
 * On iOS the library allows background updates only inside this call. With either permission
 * granted it shows no prompt, and never answers.
 */
export function allowBackgroundFixes(): void {
  Geolocation.requestAuthorization(ignore, ignore);
}

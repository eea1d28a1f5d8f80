import type { Region } from '@halto/contract';
import { createStoredStore } from './storedStore';

const useRegionStore = createStoredStore<{ region: Region | null; clockOffsetMs: number }>({
  name: 'region',
  version: 1,
  initial: { region: null, clockOffsetMs: 0 },
  owner: 'phone',
});

/** Takes an answer that has only just arrived, since its `now` sets the app's clock. */
export function rememberRegion(region: Region): void {
  useRegionStore.setState({ region, clockOffsetMs: Date.parse(region.now) - Date.now() });
}

/** Null until the server has been reached once. */
export function useRegion(): Region | null {
  return useRegionStore(state => state.region);
}

export function regionTimeZone(): string {
  return (
    useRegionStore.getState().region?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone
  );
}

/** Turns a reading of the phone's clock, which may be wrong, into the server's time. */
export function toServerTime(phoneMs: number): Date {
  return new Date(phoneMs + useRegionStore.getState().clockOffsetMs);
}

export function now(): Date {
  return toServerTime(Date.now());
}

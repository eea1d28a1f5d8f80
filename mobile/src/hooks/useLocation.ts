import { metresBetween, type Point } from '@halto/contract';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { useDevice, type LocationPermission, type LocationService } from '../device';
import { useIsVisible } from './useIsVisible';

interface LocationState {
  permission: LocationPermission;
  /** Null without permission, and until the phone has found itself. */
  position: Point | null;
}

interface Location extends LocationState {
  /** Asks for permission if that is still open, and gives a fresh position or null. */
  locate: () => Promise<Point | null>;
}

/** A phone at rest drifts by less, and each new position makes lists load again. */
const SMALLEST_MOVE_METRES = 20;

const useLocationStore = create<LocationState>(() => ({
  permission: 'undetermined',
  position: null,
}));

function isGranted(permission: LocationPermission): boolean {
  return permission === 'whileUsing' || permission === 'always';
}

function setPermission(permission: LocationPermission): void {
  useLocationStore.setState(
    isGranted(permission) ? { permission } : { permission, position: null },
  );
}

function moveTo({ lat, lon }: Point): void {
  const { position, permission } = useLocationStore.getState();
  const hasMoved = !position || metresBetween(position, { lat, lon }) >= SMALLEST_MOVE_METRES;
  if (hasMoved && isGranted(permission)) useLocationStore.setState({ position: { lat, lon } });
}

/** Keeps the permission up to date for as long as the app runs. */
export async function followLocationPermission(service: LocationService): Promise<void> {
  service.onPermissionChange(setPermission);
  setPermission(await service.permission());
}

/** The rider's whereabouts, followed while the caller's screen is visible. */
export function useLocation(): Location {
  const service = useDevice().location;
  const { permission, position } = useLocationStore();
  const shouldWatch = useIsVisible() && isGranted(permission);

  useEffect(() => {
    if (!shouldWatch) return;

    void service.current().then(found => found && moveTo(found));
    return service.watch(moveTo);
  }, [service, shouldWatch]);

  const locate = useCallback(async () => {
    if (!isGranted(useLocationStore.getState().permission)) {
      setPermission(await service.requestPermission('whileUsing'));
    }
    if (!isGranted(useLocationStore.getState().permission)) return null;

    const found = await service.current();
    if (found) moveTo(found);
    return found && { lat: found.lat, lon: found.lon };
  }, [service]);

  return { permission, position, locate };
}

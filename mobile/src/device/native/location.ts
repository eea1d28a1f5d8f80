import type { LocationService, Position } from '../location';
import type { PermissionService } from './locationPermission';
import type { ForegroundService } from './notifications';
import { createSharedWatch } from './sharedWatch';

const FIX_TIMEOUT_MS = 8000;

export function createLocationService(
  permissions: PermissionService,
  service: ForegroundService,
): LocationService {
  const { watch, recentFix } = createSharedWatch(permissions, service);

  // The library's getCurrentPosition would end a running watch on iOS, so this is a watcher too.
  async function current(): Promise<Position | null> {
    const permission = await permissions.permission();
    if (permission === 'undetermined' || permission === 'denied') return null;

    return new Promise(resolve => {
      const finish = (position: Position | null): void => {
        clearTimeout(timeout);
        stop();
        resolve(position);
      };
      // A watch that is already running can stay quiet for longer, on a phone at rest indoors.
      const timeout = setTimeout(() => finish(recentFix()), FIX_TIMEOUT_MS);
      const stop = watch(finish);
    });
  }

  return { ...permissions, current, watch };
}

import { AppState, Platform } from 'react-native';
import { createQueue } from '../../utils/queue';
import type { LocationService, Position } from '../location';
import { allowBackgroundFixes, FRESH_FIX_MS, startGps } from './gps';
import type { PermissionService } from './locationPermission';
import type { ForegroundService } from './notifications';

interface Watcher {
  listener: (position: Position) => void;
  notice?: string;
}

interface SharedWatch {
  watch: LocationService['watch'];
  /** The last fix that any watcher had, while it is fresh. */
  recentFix: () => Position | null;
}

/** Serves any number of watchers from one GPS watch, which runs only while allowed and wanted. */
export function createSharedWatch(
  permissions: PermissionService,
  service: ForegroundService,
): SharedWatch {
  const watchers = new Set<Watcher>();
  const inTurn = createQueue();
  let stopGps: (() => void) | null = null;
  let hadTrouble = false;
  let shownNotice: string | undefined;
  let lastFix: Position | null = null;

  function runGps(wanted: boolean): void {
    // On Android a watch that began with location switched off never recovers by itself.
    if (!wanted || hadTrouble) {
      stopGps?.();
      stopGps = null;
      hadTrouble = false;
    }
    if (wanted) stopGps ??= startGps(report, () => (hadTrouble = true));
  }

  function report(position: Position): void {
    hadTrouble = false;
    lastFix = position;
    watchers.forEach(({ listener }) => listener(position));
  }

  async function runInBackground(notice?: string): Promise<void> {
    if (Platform.OS === 'ios') {
      // "While using" is enough for a watch that began on screen.
      if (notice) allowBackgroundFixes();
      return;
    }

    // Android lets only an app on screen start the service.
    if (notice === shownNotice || (!shownNotice && AppState.currentState !== 'active')) return;
    await (notice ? service.show(notice) : service.stop());
    shownNotice = notice;
  }

  function update(): void {
    void inTurn(async () => {
      const permission = await permissions.permission();
      const served = permission === 'whileUsing' || permission === 'always' ? [...watchers] : [];
      const notice = served.find(watcher => watcher.notice)?.notice;

      runGps(notice !== undefined || (served.length > 0 && AppState.currentState !== 'background'));
      await runInBackground(notice);
    });
  }

  permissions.onPermissionChange(update);
  AppState.addEventListener('change', update);

  return {
    watch(listener, options) {
      const watcher = { listener, notice: options?.background?.notice };
      watchers.add(watcher);
      update();

      return () => {
        watchers.delete(watcher);
        update();
      };
    },

    recentFix: () => (lastFix && Date.now() - lastFix.timestamp <= FRESH_FIX_MS ? lastFix : null),
  };
}

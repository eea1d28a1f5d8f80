import type { Point } from '@halto/contract';

export type LocationPermission = 'undetermined' | 'denied' | 'whileUsing' | 'always';

export interface Position extends Point {
  accuracyMetres: number;
  /** Null when the phone cannot tell. */
  metresPerSecond: number | null;
  /** Milliseconds since 1970, by the phone's clock. */
  timestamp: number;
}

interface WatchOptions {
  /** Keeps positions coming while the phone is locked. Android shows the text while it does. */
  background?: { notice: string };
}

export interface LocationService {
  permission(): Promise<LocationPermission>;
  /** Asks the rider, if the system still allows asking, and gives the permission that results. */
  requestPermission(level: 'whileUsing' | 'always'): Promise<LocationPermission>;
  /** Reports changes, those made in the system's settings too. Returns a function that stops it. */
  onPermissionChange(listener: (permission: LocationPermission) => void): () => void;
  /** Null when no position can be had in a few seconds. */
  current(): Promise<Position | null>;
  /** Any number of watchers may run at once. Returns a function that stops this one. */
  watch(listener: (position: Position) => void, options?: WatchOptions): () => void;
}

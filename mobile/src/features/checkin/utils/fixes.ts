import { metresBetween } from '@halto/contract';
import type { Position } from '../../../device';

/** A position whose timestamp is by the server's clock. */
export type Fix = Position;

/** Of so many fixes in a row, the majority decides. */
export const SMOOTHING_FIXES = 5;
const SPEED_WINDOW_SECONDS = 20;

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** One or two wild fixes, such as a wall's echo, leave no mark on it. */
export function smoothed(fixes: readonly Fix[]): Fix {
  const speeds = fixes.flatMap(fix => fix.metresPerSecond ?? []);

  return {
    lat: median(fixes.map(fix => fix.lat)),
    lon: median(fixes.map(fix => fix.lon)),
    accuracyMetres: median(fixes.map(fix => fix.accuracyMetres)),
    timestamp: median(fixes.map(fix => fix.timestamp)),
    metresPerSecond: speeds.length > fixes.length / 2 ? median(speeds) : null,
  };
}

export function secondsBetween(from: Fix, to: Fix): number {
  return (to.timestamp - from.timestamp) / 1000;
}

/** How far the phone has moved beyond what the blur of either fix explains. */
export function sureMetres(from: Fix, to: Fix): number {
  return Math.max(0, metresBetween(from, to) - Math.max(from.accuracyMetres, to.accuracyMetres));
}

export function paceBetween(from: Fix, to: Fix): number {
  return sureMetres(from, to) / Math.max(1, secondsBetween(from, to));
}

/** The phone's own reading, or else what the positions of the last moments add up to. */
export function speedOf(fix: Fix, recent: readonly Fix[]): number {
  return fix.metresPerSecond ?? paceBetween(recent[0], fix);
}

export function withLatest(recent: readonly Fix[], fix: Fix): Fix[] {
  return [...recent.filter(old => secondsBetween(old, fix) < SPEED_WINDOW_SECONDS), fix];
}

import type { Feature, Services } from '../../feature';
import type { Realtime } from '../realtime';
import type { Stations } from '../stations';

export type Planning = Feature;

export function createPlanning(
  parts: Services & { realtime: Realtime; stations: Stations },
): Planning {
  void parts;
  return {};
}

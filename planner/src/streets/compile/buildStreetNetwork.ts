import { sharedCopy } from '../../sharedArrays';
import { getOrCompute } from '../../timetable/lists';
import {
  NONE,
  type Anchor,
  type AnchorTable,
  type StreetMap,
  type StreetNetwork,
} from '../network';
import { StopSnapper, type StopSite } from './StopSnapper';
import { StreetCollector } from './StreetCollector';

/** Ties stops to a map's ways. Without a map, every way between them is an estimate. */
export function buildStreetNetwork(
  map: StreetMap | null,
  stops: readonly StopSite[],
): StreetNetwork {
  const streets = map ?? new StreetCollector().finish();
  const snapper = new StopSnapper(streets);

  // A route knows a stop only by its position, so those that share one must be joined alike.
  const byPosition = new Map<string, ReturnType<StopSnapper['snap']> & { station: number }>();
  const joined = stops.map(stop =>
    getOrCompute(byPosition, `${stop.lat},${stop.lon}`, () => ({
      ...snapper.snap(stop),
      station: stop.station ?? NONE,
    })),
  );

  return {
    ...streets,
    stops: {
      lat: sharedCopy(
        Float64Array,
        stops.map(stop => stop.lat),
      ),
      lon: sharedCopy(
        Float64Array,
        stops.map(stop => stop.lon),
      ),
      station: sharedCopy(
        Int32Array,
        joined.map(stop => stop.station),
      ),
    },
    stopAnchors: {
      walk: anchorTable(joined.map(stop => stop.walk)),
      bike: anchorTable(joined.map(stop => stop.bike)),
    },
  };
}

function anchorTable(anchors: readonly (Anchor | null)[]): AnchorTable {
  const column = (key: keyof Anchor): Int32Array =>
    sharedCopy(
      Int32Array,
      anchors.map(anchor => anchor?.[key] ?? NONE),
    );
  return {
    edge: column('edge'),
    along: column('along'),
    gap: column('gap'),
    opening: column('opening'),
  };
}

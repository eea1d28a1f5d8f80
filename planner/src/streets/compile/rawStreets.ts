import type { LineList } from '../../osm';
import type { Access } from '../access';

/** What a map says about getting around, before it is a graph. */
export interface RawStreets {
  /** A way's kind is an index into `wayTypes`. */
  ways: LineList;
  wayTypes: { access: Access; flags: number }[];
  /** The ways that run round each square or platform, with the space on their right. */
  squares: number[][];
  /** The type of each gate, bollard, kerb and lift, by its node. */
  barriers: Map<number, number>;
  obstacles: LineList;
  tracks: LineList;
  stopPositions: LineList;
}

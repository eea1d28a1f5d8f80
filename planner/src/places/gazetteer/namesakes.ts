import type { Point } from '@halto/contract';
import { groupBy } from '../../groupBy';
import type { Aliases } from './aliases';
import { NO_TOWN, type TownIndex } from './gazetteer';
import { cellOf, forEachPairWithin } from './points';
import type { TownLocator } from './TownLocator';

/** A spot that bears a street's name: a node of one of its ways, or one of its houses. */
export interface Trace extends Point {
  /** Empty on a way. */
  houseNumber: string;
  addressedTown: string;
  aliases: Aliases;
}

/** Stands for the traces of one cell and town. Patches that are one street lead to one root. */
interface Patch extends Point {
  addressedTown: string;
  town: TownIndex;
  joinedTo: Patch | null;
  /** Another one in the same cell. */
  beside: Patch | undefined;
}

/** Parts of one name are one street up to this gap, or a wider one within one town. */
const GAP_METRES = { anywhere: 600, inOneTown: 1500 };

/** Sorts the traces of one name into the streets that bear it, and keeps their order. */
export function splitNamesakes(
  traces: readonly Trace[],
  towns: TownLocator,
): Map<{ town: TownIndex }, Trace[]> {
  const patches: Patch[] = [];
  const byCell = new Map<number, Patch>();

  function patchOf(trace: Trace): Patch {
    const { lat, lon, addressedTown } = trace;
    const beside = byCell.get(cellOf(trace));
    for (let known = beside; known; known = known.beside) {
      if (known.addressedTown === addressedTown) return known;
    }

    const town = towns.townAt(trace, addressedTown);
    const patch = { lat, lon, addressedTown, town, joinedTo: null, beside };
    byCell.set(cellOf(trace), patch);
    patches.push(patch);
    return patch;
  }

  traces.forEach(patchOf);
  forEachPairWithin(patches, GAP_METRES.inOneTown, join);
  return groupBy(traces, trace => rootOf(patchOf(trace)));
}

function join(one: Patch, other: Patch, metres: number): void {
  if (metres > GAP_METRES.anywhere && (one.town === NO_TOWN || one.town !== other.town)) return;

  const root = rootOf(one);
  const otherRoot = rootOf(other);
  if (root === otherRoot) return;

  if (otherRoot.town === NO_TOWN || otherRoot.town === root.town) otherRoot.joinedTo = root;
  else if (root.town === NO_TOWN) root.joinedTo = otherRoot;
}

function rootOf(patch: Patch): Patch {
  let root = patch;
  while (root.joinedTo) root = root.joinedTo;
  return root;
}

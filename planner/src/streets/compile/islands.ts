import { sharedArray } from '../../sharedArrays';
import { CLOSED, NONE, type StreetGraph } from '../network';

type Arcs = Pick<StreetGraph, 'junctionArcs' | 'arcEnd' | 'arcTwin'>;

/** Numbers the strongly connected components, by Kosaraju's two passes. */
export function findIslands(arcs: Arcs, arcCost: Int32Array): Int32Array {
  const { junctionArcs, arcEnd, arcTwin } = arcs;
  const island = sharedArray(Int32Array, junctionArcs.length - 1).fill(NONE);
  const members = new Int32Array(island.length);

  for (const root of finishingOrder(arcs, arcCost).reverse()) {
    if (island[root] !== NONE) continue;

    island[root] = members[0] = root;
    for (let at = 0, count = 1; at < count; at++) {
      const junction = members[at];
      for (let arc = junctionArcs[junction]; arc < junctionArcs[junction + 1]; arc++) {
        if (arcCost[arcTwin[arc]] === CLOSED || island[arcEnd[arc]] !== NONE) continue;
        island[arcEnd[arc]] = root;
        members[count++] = arcEnd[arc];
      }
    }
  }
  return island;
}

function finishingOrder({ junctionArcs, arcEnd }: Arcs, arcCost: Int32Array): Int32Array {
  const nextArc = junctionArcs.slice(0, -1);
  const seen = new Uint8Array(nextArc.length);
  const stack = new Int32Array(nextArc.length);
  const finished = new Int32Array(nextArc.length);
  let count = 0;

  for (let root = 0; root < seen.length; root++) {
    stack[0] = root;
    for (let top = seen[root] ? -1 : 0; top >= 0;) {
      const junction = stack[top];
      const arc = nextArc[junction]++;
      seen[junction] = 1;

      if (arc === junctionArcs[junction + 1]) finished[count++] = stack[top--];
      else if (arcCost[arc] !== CLOSED && !seen[arcEnd[arc]]) stack[++top] = arcEnd[arc];
    }
  }
  return finished;
}

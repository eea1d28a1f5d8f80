import { CLOSED, NONE, type StreetGraph } from './network';

type Arcs = Pick<StreetGraph, 'junctionArcs' | 'arcEnd' | 'arcTwin'>;

/** Numbers the strongly connected components, by Kosaraju's two passes. */
export function findIslands(arcs: Arcs, arcCost: Int32Array): Int32Array {
  const { junctionArcs, arcEnd, arcTwin } = arcs;
  const island = new Int32Array(junctionArcs.length - 1).fill(NONE);

  for (const root of finishingOrder(arcs, arcCost).reverse()) {
    if (island[root] !== NONE) continue;

    island[root] = root;
    const members = [root];
    for (const junction of members) {
      for (let arc = junctionArcs[junction]; arc < junctionArcs[junction + 1]; arc++) {
        if (arcCost[arcTwin[arc]] === CLOSED || island[arcEnd[arc]] !== NONE) continue;
        island[arcEnd[arc]] = root;
        members.push(arcEnd[arc]);
      }
    }
  }
  return island;
}

function finishingOrder({ junctionArcs, arcEnd }: Arcs, arcCost: Int32Array): number[] {
  const nextArc = junctionArcs.slice(0, -1);
  const seen = new Uint8Array(nextArc.length);
  const finished: number[] = [];

  for (let root = 0; root < seen.length; root++) {
    const stack = seen[root] ? [] : [root];
    while (stack.length > 0) {
      const junction = stack[stack.length - 1];
      const arc = nextArc[junction]++;
      seen[junction] = 1;

      if (arc === junctionArcs[junction + 1]) {
        finished.push(junction);
        stack.pop();
      } else if (arcCost[arc] !== CLOSED && !seen[arcEnd[arc]]) {
        stack.push(arcEnd[arc]);
      }
    }
  }
  return finished;
}

import FlatQueue from 'flatqueue';
import { NEVER } from '../clock';
import type { Edges } from '../lists';

/**
 * Spreads times to the destination from the stops that have one to all others, as if no rider ever
 * waited. Edges are listed by the stop that they lead to.
 */
export function spreadLowerBounds(seconds: Int32Array, hops: Edges, changes: Edges): void {
  const queue = new FlatQueue<number>();
  for (let stop = 0; stop < seconds.length; stop++) {
    if (seconds[stop] < NEVER) queue.push(stop, seconds[stop]);
  }

  for (;;) {
    const left = queue.peekValue();
    const stop = queue.pop();
    if (stop === undefined) return;
    if (left !== seconds[stop]) continue;

    relax(queue, seconds, hops, stop);
    relax(queue, seconds, changes, stop);
  }
}

function relax(queue: FlatQueue<number>, seconds: Int32Array, edges: Edges, stop: number): void {
  for (let edge = edges.first[stop], end = edges.first[stop + 1]; edge < end; edge++) {
    const before = edges.to[edge];
    const left = seconds[stop] + edges.seconds[edge];
    if (left >= seconds[before]) continue;

    seconds[before] = left;
    queue.push(before, left);
  }
}

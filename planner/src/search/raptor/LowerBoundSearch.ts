import { NONE } from '../../timetable/layout';
import { MINUTE, NEVER } from '../clock';
import type { Edges } from '../lists';
import { IntList } from './IntList';

/** Stops further than this many minutes share the last bucket. */
const BUCKET_COUNT = 1024;

/**
 * Spreads times to the destination from the stops that have one to all others, as if no rider ever
 * waited. It is Dijkstra's search with a bucket per minute, which is quicker than a heap.
 */
export class LowerBoundSearch {
  private readonly firstOfBucket = new Int32Array(BUCKET_COUNT).fill(NONE);
  /** Linked lists of [stop, its seconds when it was queued, the next in its bucket]. */
  private readonly queued = new IntList();

  /** Edges are listed by the stop that they lead to. */
  spread(seconds: Int32Array, hops: Edges, transfers: Edges): void {
    const { firstOfBucket, queued } = this;
    queued.length = 0;
    for (let stop = 0; stop < seconds.length; stop++) {
      if (seconds[stop] < NEVER) this.enqueue(stop, seconds[stop]);
    }

    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      for (let at = firstOfBucket[bucket]; at !== NONE; at = firstOfBucket[bucket]) {
        const stop = queued.items[at];
        firstOfBucket[bucket] = queued.items[at + 2];
        if (queued.items[at + 1] !== seconds[stop]) continue;

        this.relax(seconds, hops, stop);
        this.relax(seconds, transfers, stop);
      }
    }
  }

  private relax(seconds: Int32Array, edges: Edges, stop: number): void {
    const fromHere = seconds[stop];
    for (let edge = edges.first[stop], end = edges.first[stop + 1]; edge < end; edge++) {
      const before = edges.to[edge];
      const fromBefore = fromHere + edges.seconds[edge];
      if (fromBefore >= seconds[before]) continue;

      seconds[before] = fromBefore;
      this.enqueue(before, fromBefore);
    }
  }

  private enqueue(stop: number, seconds: number): void {
    const bucket = Math.min(BUCKET_COUNT - 1, (seconds / MINUTE) | 0);
    const at = this.queued.extend(3);
    const { items } = this.queued;

    items[at] = stop;
    items[at + 1] = seconds;
    items[at + 2] = this.firstOfBucket[bucket];
    this.firstOfBucket[bucket] = at;
  }
}

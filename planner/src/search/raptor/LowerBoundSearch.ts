import { NONE, type StopIndex } from '../../timetable/layout';
import { NEVER } from '../clock';
import type { Edges } from '../lists';
import { IntList } from './IntList';

/** A bucket spans 64 seconds. Stops that are further than all of them share the last. */
const BUCKET_SHIFT = 6;
const BUCKET_COUNT = 1024;
/** Riders stray little further from the destination than this many times where they began. */
const FURTHEST = 1.25;

/**
 * Spreads times to the destination from the stops that have one to all others, as if no rider ever
 * waited. It is Dijkstra's search with buckets, which is quicker than with a heap.
 */
export class LowerBoundSearch {
  private readonly firstOfBucket = new Int32Array(BUCKET_COUNT);
  /** Linked lists of [stop, its seconds when it was queued, the next in its bucket]. */
  private readonly queued = new IntList();

  /** Edges are listed by the stop that they lead to. Stops far beyond `origin` share one bound. */
  spread(seconds: Int32Array, hops: Edges, transfers: Edges, origin?: StopIndex): void {
    const { firstOfBucket, queued } = this;
    firstOfBucket.fill(NONE);
    queued.length = 0;
    queued.reserve(3 * seconds.length);
    for (let stop = 0; stop < seconds.length; stop++) {
      if (seconds[stop] < NEVER) this.enqueue(stop, seconds[stop]);
    }

    for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
      const reached = bucket << BUCKET_SHIFT;
      if (origin !== undefined && reached > FURTHEST * seconds[origin])
        return cap(seconds, reached);

      for (let at = firstOfBucket[bucket]; at >= 0; at = firstOfBucket[bucket]) {
        const items = queued.reserve(6 * seconds.length);
        const stop = items[at];
        firstOfBucket[bucket] = items[at + 2];
        if (items[at + 1] !== seconds[stop]) continue;

        this.relax(seconds, hops, stop);
        this.relax(seconds, transfers, stop);
      }
    }
  }

  private relax(seconds: Int32Array, { first, to, seconds: lengths }: Edges, stop: number): void {
    const fromHere = seconds[stop];
    for (let edge = first[stop], end = first[stop + 1]; edge < end; edge++) {
      const before = to[edge];
      const fromBefore = fromHere + lengths[edge];
      if (fromBefore >= seconds[before]) continue;

      seconds[before] = fromBefore;
      this.enqueue(before, fromBefore);
    }
  }

  private enqueue(stop: number, seconds: number): void {
    const bucket = Math.min(BUCKET_COUNT - 1, seconds >> BUCKET_SHIFT);
    const { items, length: at } = this.queued;
    this.queued.length += 3;

    items[at] = stop;
    items[at + 1] = seconds;
    items[at + 2] = this.firstOfBucket[bucket];
    this.firstOfBucket[bucket] = at;
  }
}

function cap(seconds: Int32Array, most: number): void {
  for (let stop = 0; stop < seconds.length; stop++) seconds[stop] = Math.min(seconds[stop], most);
}

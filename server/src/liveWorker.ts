import { workerData } from 'node:worker_threads';
import {
  buildSnapshot,
  FeedIndex,
  LiveMessageError,
  readLiveFeed,
  shareSnapshot,
  WeekAhead,
  type LoadedRegion,
  type SharedSnapshot,
} from '@halto/planner';
import type { JoinRequest, ReadAnswer, ReadRequest } from './features/realtime';

const timetable = workerData as LoadedRegion['timetable'];
const weekAhead = new WeekAhead(timetable);

export function read({ feed, bytes, receivedAt, addedBefore }: ReadRequest): ReadAnswer {
  try {
    return { feed: readLiveFeed(new FeedIndex(timetable, feed), bytes, receivedAt, addedBefore) };
  } catch (error) {
    if (error instanceof LiveMessageError) return { refusal: error.message };
    throw error;
  }
}

export function join({ feeds, now }: JoinRequest): SharedSnapshot {
  return shareSnapshot(weekAhead.addTo(buildSnapshot(timetable, feeds, now), now));
}

import { workerData } from 'node:worker_threads';
import { FeedIndex, LiveMessageError, readLiveFeed } from '@halto/planner';
import type { ReadAnswer, ReadRequest } from './features/realtime';

const indexes = new Map<string, FeedIndex>();

export function read({ feed, bytes, receivedAt }: ReadRequest): ReadAnswer {
  const index = indexes.get(feed) ?? new FeedIndex(workerData, feed);
  indexes.set(feed, index);

  try {
    return { feed: readLiveFeed(index, bytes, receivedAt) };
  } catch (error) {
    if (error instanceof LiveMessageError) return { refusal: error.message };
    throw error;
  }
}

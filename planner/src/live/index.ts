export { decodeLiveMessage } from './decodeMessage';
export { FeedIndex } from './FeedIndex';
export { isSilent, readLiveFeed, SILENT_AFTER_MINUTES, type LiveFeed } from './liveFeed';
export { LiveMessageError } from './message';
export { noticesForRide } from './notices';
export { NO_LIVE_DATA, SnapshotBuilder, type LiveSnapshot } from './snapshot';

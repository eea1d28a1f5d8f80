export { restoreRuns, savedRunsOf, type SavedRun } from './added/savedRuns';
export { decodeLiveMessage } from './decodeMessage';
export { FeedIndex } from './FeedIndex';
export { isSilent, readLiveFeed, SILENT_AFTER_MINUTES, type LiveFeed } from './liveFeed';
export { LiveMessageError } from './message';
export { noticesForRide } from './notices';
export { plainText } from './noticeText';
export {
  createSnapshotOpener,
  shareSnapshot,
  WeekAhead,
  type SharedSnapshot,
} from './sharedSnapshots';
export { buildSnapshot, NO_LIVE_DATA, versionOf, type LiveSnapshot } from './snapshot';

import type { LiveSnapshot } from '@halto/planner';
import type { Feature, Services } from '../../feature';
import { startPolling } from '../../feeds/polling';
import { AddedRunStore } from './AddedRunStore';
import { LiveSource, type LiveMessage } from './LiveSource';
import { LiveThread } from './LiveThread';
import { Snapshots } from './Snapshots';

export type { JoinRequest, ReadAnswer, ReadRequest } from './LiveThread';

const POLL_EVERY_MS = 20_000;
/** With fewer runs and no live feed, a planner thread builds a day sooner than a thread starts. */
const FEWEST_RUNS_TO_SHARE = 5000;

/** By the address that served them. */
export type LiveMessages = Map<string, LiveMessage | undefined>;

export interface Realtime extends Feature {
  /** The live data of this moment. It never waits for a feed. */
  snapshot(): LiveSnapshot;
  /** Calls `listener` whenever there is a new snapshot. */
  onChange(listener: () => void): void;
  lastMessages(): LiveMessages;
  /** Polls every feed now. */
  refresh(): Promise<void>;
}

export function createRealtime(
  { region, db, clock, log, workersDir }: Services,
  earlier?: LiveMessages,
): Realtime {
  const thread = new LiveThread(region.timetable, log, workersDir);
  const snapshots = new Snapshots(thread, { region, clock });
  const listeners: (() => void)[] = [];

  // An address can hold a key, so a source goes by its feed and its place in region.json.
  const sources = region.config.realtime.map((config, place) => {
    const id = `${config.feed}#${place + 1}`;
    const store = new AddedRunStore(id, { db, log, region });
    return new LiveSource(id, config, { clock, log, thread, store });
  });
  for (const source of sources) source.message = earlier?.get(source.address);
  const needsThread = sources.length > 0 || region.timetable.firstAddedRun >= FEWEST_RUNS_TO_SHARE;

  const renewal = startPolling(async () => {
    const feeds = sources.flatMap(source => source.latest ?? []);
    if (needsThread && (await snapshots.renew(feeds))) listeners.forEach(listener => listener());
    return POLL_EVERY_MS;
  }, log);

  const pollings = sources.map(source =>
    startPolling(async signal => {
      await source.poll(signal);
      await renewal.refresh();
      return POLL_EVERY_MS;
    }, log),
  );
  pollings.push(renewal);

  return {
    snapshot: () => snapshots.current(),
    onChange: listener => void listeners.push(listener),
    lastMessages: () => new Map(sources.map(source => [source.address, source.message])),
    feedHealth: () => sources.map(source => source.health()),
    async refresh() {
      await Promise.all(pollings.map(polling => polling.refresh()));
    },
    async close() {
      await Promise.all([...pollings.map(polling => polling.stop()), thread.close()]);
      await Promise.all(sources.map(source => source.close()));
    },
  };
}

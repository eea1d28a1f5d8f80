import { SnapshotBuilder, type LiveSnapshot } from '@halto/planner';
import type { Feature, Services } from '../../feature';
import { startPolling } from '../../feeds/polling';
import { LiveSource } from './LiveSource';
import { MessageReader } from './MessageReader';

export type { ReadAnswer, ReadRequest } from './MessageReader';

const POLL_EVERY_MS = 20_000;

export interface Realtime extends Feature {
  /** The live data of this moment. It never waits for a feed. */
  snapshot(): LiveSnapshot;
  /** Calls `listener` after each poll that changed the live times. */
  onChange(listener: () => void): void;
  /** Polls every feed now. */
  refresh(): Promise<void>;
}

export function createRealtime({ region, clock, log, workersDir }: Services): Realtime {
  const reader = new MessageReader(region.timetable, log, workersDir);
  const snapshots = new SnapshotBuilder();
  const listeners: (() => void)[] = [];

  // An address can hold a key, so a source goes by its feed and its place in region.json.
  const sources = region.config.realtime.map(
    (config, place) =>
      new LiveSource(`${config.feed}#${place + 1}`, config, { clock, log, reader }),
  );
  const snapshot = (): LiveSnapshot =>
    snapshots.build(
      sources.flatMap(source => source.latest ?? []),
      clock.now(),
    );

  const pollings = sources.map(source =>
    startPolling(async signal => {
      await source.poll(signal);
      announceChange();
      return POLL_EVERY_MS;
    }, log),
  );

  let announced = snapshot().overlay;
  function announceChange(): void {
    const { overlay } = snapshot();
    if (overlay !== announced) listeners.forEach(listener => listener());
    announced = overlay;
  }

  return {
    snapshot,
    onChange: listener => void listeners.push(listener),
    feedHealth: () => sources.map(source => source.health()),
    async refresh() {
      await Promise.all(pollings.map(polling => polling.refresh()));
    },
    async close() {
      await Promise.all([...pollings.map(polling => polling.stop()), reader.close()]);
    },
  };
}

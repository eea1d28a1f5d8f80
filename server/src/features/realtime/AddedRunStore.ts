import { restoreRuns, savedRunsOf, type LiveFeed } from '@halto/planner';
import { eq } from 'drizzle-orm';
import type { Services } from '../../feature';
import { addedRuns } from './tables';

type AddedRuns = LiveFeed['added'];

/**
 * Feeds drop the stops that an added run has passed, but its riders' journeys begin at them. This
 * hands them to a server that starts later. Live times never depend on it, so it only logs failure.
 */
export class AddedRunStore {
  private savedOutline = '';
  private saving: Promise<void> | null = null;

  constructor(
    private readonly source: string,
    private readonly deps: Pick<Services, 'db' | 'log' | 'region'>,
  ) {}

  async load(): Promise<AddedRuns> {
    const { db, region } = this.deps;
    try {
      const rows = await db.select().from(addedRuns).where(eq(addedRuns.source, this.source));
      return rows.flatMap(row => restoreRuns(region.timetable, row.runs));
    } catch (error) {
      this.report(error);
      return [];
    }
  }

  /** Times move with every message, so only another run, stop or cancellation is worth a write. */
  save(added: AddedRuns): void {
    const outline = added
      .map(({ tripId, day, cancelled, calls }) => [
        tripId,
        day,
        cancelled,
        calls.map(call => call.stop),
      ])
      .join();
    if (outline === this.savedOutline || this.saving) return;

    const { db, region } = this.deps;
    const runs = savedRunsOf(region.timetable, added);
    this.saving = db
      .insert(addedRuns)
      .values({ source: this.source, runs })
      .onConflictDoUpdate({ target: addedRuns.source, set: { runs } })
      .then(() => void (this.savedOutline = outline))
      .catch((error: unknown) => this.report(error))
      .finally(() => (this.saving = null));
  }

  async close(): Promise<void> {
    await this.saving;
  }

  private report(error: unknown): void {
    this.deps.log.warn({ feed: this.source, err: error }, 'The store of added runs failed');
  }
}

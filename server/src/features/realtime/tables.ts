import type { SavedRun } from '@halto/planner';
import { json, pgTable, text } from 'drizzle-orm/pg-core';

/** What each live source has added to the timetable, with the stops that it no longer lists. */
export const addedRuns = pgTable('added_runs', {
  source: text().primaryKey(),
  runs: json().$type<SavedRun[]>().notNull(),
});

import { DEFAULT_PREFERENCES, preferencesApi, type Preferences } from '@halto/contract';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Feature, Services } from '../../feature';
import { preferences } from './tables';

const { userId: owner, ...choices } = getTableColumns(preferences);

async function readPreferences(db: Queryable, userId: string): Promise<Preferences | null> {
  const rows = await db.select(choices).from(preferences).where(eq(owner, userId));
  return rows.at(0) ?? null;
}

/** Writes only what changed, so that two phones keep each other's choices. */
async function changePreferences(
  db: Queryable,
  userId: string,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const [changed] = await db
    .insert(preferences)
    .values({ ...DEFAULT_PREFERENCES, ...changes, userId })
    .onConflictDoUpdate({ target: owner, set: { ...changes, userId } })
    .returning(choices);

  return changed;
}

export function createPreferences({ db }: Services): Feature {
  return {
    routes(api) {
      api.serve(preferencesApi.read, async ({ customer }) => ({
        preferences: await readPreferences(db, customer.id),
      }));
      api.serve(preferencesApi.change, async ({ customer, body }) => ({
        preferences: await changePreferences(db, customer.id, body),
      }));
    },
  };
}

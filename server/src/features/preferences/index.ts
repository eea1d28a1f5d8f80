import { DEFAULT_PREFERENCES, preferencesApi } from '@halto/contract';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Feature, Services } from '../../feature';
import { preferences } from './tables';

const { userId: owner, ...choices } = getTableColumns(preferences);

export function createPreferences({ db }: Services): Feature {
  return {
    routes(api) {
      api.serve(preferencesApi.read, async ({ customer }) => {
        const rows = await db.select(choices).from(preferences).where(eq(owner, customer.id));
        return { preferences: rows.at(0) ?? null };
      });

      // Writing only what was sent keeps another phone's choices, and those an older app lacks.
      api.serve(preferencesApi.change, async ({ customer: { id: userId }, body }) => {
        const [changed] = await db
          .insert(preferences)
          .values({ ...DEFAULT_PREFERENCES, ...body, userId })
          .onConflictDoUpdate({ target: owner, set: { ...body, userId } })
          .returning(choices);
        return { preferences: changed };
      });
    },
  };
}

import { preferencesApi } from '@halto/contract';
import type { Feature, Services } from '../../feature';
import { changePreferences, readPreferences } from './records';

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

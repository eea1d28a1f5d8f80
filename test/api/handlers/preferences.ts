import { DEFAULT_PREFERENCES, preferencesApi, type Preferences } from '@halto/contract';
import type { StandIn } from '../standIn';

/** A test reads and changes an account's preferences as the rider's other phone would. */
interface OtherPhone {
  read(): Preferences | null;
  change(changes: Partial<Preferences>): Preferences;
}

export function install({ on }: StandIn): OtherPhone {
  let preferences: Preferences | null = null;
  const read = (): Preferences | null => preferences;
  const change = (changes: Partial<Preferences>): Preferences =>
    (preferences = { ...DEFAULT_PREFERENCES, ...preferences, ...changes });

  on(preferencesApi.read, () => ({ preferences }));
  on(preferencesApi.change, ({ body }) => ({ preferences: change(body) }));

  return { read, change };
}

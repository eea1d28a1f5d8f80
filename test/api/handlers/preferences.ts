import { DEFAULT_PREFERENCES, preferencesApi, type Preferences } from '@halto/contract';
import { rider } from '../../fixtures';
import type { StandIn } from '../standIn';

/** A test reads and changes an account's preferences as the rider's other phone would. */
interface OtherPhone {
  read(): Preferences | null;
  change(changes: Partial<Preferences>): void;
}

export function install({ on }: StandIn): OtherPhone {
  const accounts = new Map<string, Preferences>();
  const read = (userId = rider.id): Preferences | null => accounts.get(userId) ?? null;

  function change(changes: Partial<Preferences>, userId = rider.id): Preferences {
    const changed = { ...DEFAULT_PREFERENCES, ...read(userId), ...changes };
    accounts.set(userId, changed);
    return changed;
  }

  on(preferencesApi.read, (_, user) => ({ preferences: read(user.id) }));
  on(preferencesApi.change, ({ body }, user) => ({ preferences: change(body, user.id) }));

  return { read, change };
}

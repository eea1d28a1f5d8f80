import { deletionApi } from '@halto/contract';
import { nothingOpen } from '../../fixtures/deletion';
import type { StandIn } from '../standIn';

/** Returns the ids of the deleted accounts, for a test to add to as another phone would. */
export function install({ on, sessions }: StandIn): Set<string> {
  const deleted = new Set<string>();

  on(deletionApi.preview, () => nothingOpen);
  on(deletionApi.status, ({ params }) => ({ deleted: deleted.has(params.id) }));
  on(deletionApi.deleteAccount, (_, user) => {
    deleted.add(user.id);
    sessions.clear();
    return {};
  });

  return deleted;
}

import { deletionApi } from '@halto/contract';
import { nothingOpen } from '../../fixtures/deletion';
import type { StandIn } from '../standIn';

export function install({ on, sessions }: StandIn): void {
  on(deletionApi.preview, () => nothingOpen);

  on(deletionApi.deleteAccount, () => {
    sessions.clear();
    return {};
  });
}

import { deletionApi } from '@halto/contract';
import type { Feature } from '../../feature';
import { deleteAccount } from './deleteAccount';
import type { DeletionParts } from './parts';
import { previewDeletion } from './preview';

export function createDeletion(parts: DeletionParts): Feature {
  return {
    routes(api) {
      api.serve(deletionApi.preview, ({ customer }) => previewDeletion(parts, customer.id));
      api.serve(deletionApi.deleteAccount, async ({ customer }) => {
        await deleteAccount(parts, customer);
        return {};
      });
    },
  };
}

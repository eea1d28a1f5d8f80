import { deletionCheck } from '../services/deletion';

export function DeletionBackground(): null {
  deletionCheck.useRetries(0);
  return null;
}

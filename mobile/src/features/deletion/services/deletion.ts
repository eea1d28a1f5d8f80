import { deletionApi } from '@halto/contract';
import { call, createSender, forgetIfDeleted, refresh } from '../../../api';
import { accountsWithLeftovers, currentSession, forgetDeletedAccount } from '../../../store';

/** An account that is signed in needs no asking: its next call meets the deletion. */
export const deletionCheck = createSender(async () => {
  const { userId, token } = currentSession();

  for (const id of new Set([userId, ...accountsWithLeftovers()])) {
    const isSignedIn = id === userId && token !== null;
    if (id && !isSignedIn) await forgetIfDeleted(id);
  }
});

export async function deleteAccount(): Promise<void> {
  const { userId } = currentSession();

  try {
    await call(deletionApi.deleteAccount);
  } catch (error) {
    // If only the answer was lost, this call meets the deletion.
    void refresh(deletionApi.preview);
    throw error;
  }
  if (userId) await forgetDeletedAccount(userId, 'deleted');
}

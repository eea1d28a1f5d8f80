import { deletionApi } from '@halto/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { call, forgetCallsOf, refresh, toApiError } from '../../../api';
import { showToast } from '../../../components/ui';
import { showTab } from '../../../navigation';
import { createStoredStore, currentSession, endSession, now } from '../../../store';
import { forgetReceiptsOf } from '../../payments';

// Well within the time that a sign-in lasts unused, so only a deletion can have ended it.
const UNANSWERED_DAYS = 30;

/** When a deletion was asked for and no answer came. */
const useUnansweredDeletion = createStoredStore<{ askedAt: string | null }>({
  name: 'deletionInDoubt',
  version: 1,
  initial: { askedAt: null },
  owner: 'account',
});

export function useMayBeDeleted(): boolean {
  const { askedAt } = useUnansweredDeletion();
  return askedAt !== null && differenceInDays(now(), askedAt) < UNANSWERED_DAYS;
}

/** Reminders and the watch of a trip follow the account's stores, so they end with them. */
export async function forgetDeletedAccount(): Promise<void> {
  const { userId } = currentSession();
  await endSession();
  if (userId) await Promise.all([forgetReceiptsOf(userId), forgetCallsOf(userId)]);

  showTab('Account');
  showToast('Your account is deleted');
}

export async function deleteAccount(): Promise<void> {
  try {
    await call(deletionApi.deleteAccount);
  } catch (error) {
    if (toApiError(error).temporary)
      await useUnansweredDeletion.setState({ askedAt: now().toISOString() });
    void refresh(deletionApi.preview);
    throw error;
  }
  await forgetDeletedAccount();
}

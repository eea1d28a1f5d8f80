import { accountApi } from '@halto/contract';
import { useEffect } from 'react';
import { updateUser, useLacksProfile } from '../store/session';
import { useApiQuery } from './useApiQuery';

/** Asks whose token it is, when the keystore holds one and the phone knows no customer. */
export function useProfileRecovery(): void {
  const { data: user } = useApiQuery(accountApi.read, useLacksProfile() ? {} : null);

  useEffect(() => {
    if (user) updateUser(user);
  }, [user]);
}

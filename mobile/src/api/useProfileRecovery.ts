import { accountApi, type User } from '@halto/contract';
import { useQuery } from '@tanstack/react-query';
import { updateUser, useLacksProfile } from '../store/session';
import { call } from './client';
import { queryKeyOf } from './queryClient';

async function readProfile(): Promise<User> {
  const user = await call(accountApi.read);
  updateUser(user);
  return user;
}

/** Asks whose token it is, when the keystore holds one and the phone knows no customer. */
export function useProfileRecovery(): void {
  useQuery({
    queryKey: [...queryKeyOf(accountApi.read), 'recovery'],
    queryFn: readProfile,
    enabled: useLacksProfile(),
    notifyOnChangeProps: [],
  });
}

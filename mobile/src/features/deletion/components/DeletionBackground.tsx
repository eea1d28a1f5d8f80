import { useEffect } from 'react';
import { useUser } from '../../../store';
import { forgetDeletedAccount, useMayBeDeleted } from '../services/deletion';

/** If the answer to a deletion was lost, the end of the sign-in tells that it went through. */
export function DeletionBackground(): null {
  const isSignedIn = useUser() !== null;
  const mayBeDeleted = useMayBeDeleted();

  useEffect(() => {
    if (!isSignedIn && mayBeDeleted) void forgetDeletedAccount();
  }, [isSignedIn, mayBeDeleted]);

  return null;
}

import { useEffect } from 'react';
import { forgetCustomerAnswers } from '../api/queryClient';
import { dismissQuestion } from '../components/ui/confirm';
import { showToast } from '../components/ui/toast';
import { useDevice } from '../device';
import { onAccountForgotten, usePartings } from '../store/session';

const NEWS = {
  signedOut: 'You are signed out',
  replaced: 'You are signed in. This phone has forgotten the other account.',
  deleted: 'Your account is deleted',
  deletedElsewhere: 'Your account was deleted, so this phone has forgotten it.',
};

/** Clears what is on show when the phone forgets an account, and counts how often it has. */
export function useFreshStart(): number {
  const { notifications } = useDevice();

  useEffect(
    () =>
      onAccountForgotten(parting => {
        forgetCustomerAnswers();
        dismissQuestion();
        void Promise.allSettled([notifications.clearShown()]);
        showToast(NEWS[parting]);
      }),
    [notifications],
  );

  return usePartings(({ count }) => count);
}

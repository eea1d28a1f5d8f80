import { t } from '@halto/contract';
import { useEffect } from 'react';
import { forgetCustomerAnswers } from '../api/queryClient';
import { dismissQuestion } from '../components/ui/confirm';
import { showToast } from '../components/ui/toast';
import { useDevice } from '../device';
import { onAccountForgotten, usePartings } from '../store/session';

/** Clears what is on show when the phone forgets an account, and counts how often it has. */
export function useFreshStart(): number {
  const { notifications } = useDevice();

  useEffect(
    () =>
      onAccountForgotten(parting => {
        forgetCustomerAnswers();
        dismissQuestion();
        void Promise.allSettled([notifications.clearShown()]);
        showToast(t(`common.parting.${parting}`));
      }),
    [notifications],
  );

  return usePartings(({ count }) => count);
}

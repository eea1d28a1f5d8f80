import { useLayoutEffect, useRef } from 'react';
import { requestSignIn } from '../navigation/requestSignIn';

/** Wraps an action so that a guest signs in first. It is dropped if they turn back. */
export function useSignedInAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): (...args: Args) => void {
  const latestAction = useRef(action);
  const isWaiting = useRef(false);

  useLayoutEffect(() => {
    latestAction.current = action;
  });

  return (...args) => {
    if (isWaiting.current) return;
    isWaiting.current = true;

    void requestSignIn().then(isSignedIn => {
      isWaiting.current = false;
      if (isSignedIn) latestAction.current(...args);
    });
  };
}

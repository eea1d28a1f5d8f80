import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { toApiError, type ApiError } from './ApiError';
import { ensureSignedIn } from './client';

interface ActionOptions<Input, Result> {
  /** Takes a guest through sign-in first. */
  signedIn?: boolean;
  onSuccess?: (result: Result, input: Input) => unknown;
  onError?: (error: ApiError, input: Input) => unknown;
}

export interface ActionState {
  pending: boolean;
  error: ApiError | null;
}

export interface Action<Input = void> extends ActionState {
  /** Does nothing while a run is under way, and never throws. */
  run: (input: Input) => void;
}

/** Something the rider sets off that changes data on the server. */
export function useAction<Result, Input = void>(
  perform: (input: Input) => Promise<Result>,
  { signedIn, onSuccess, onError }: ActionOptions<Input, Result> = {},
): Action<Input> & { reset: () => void } {
  // A second tap can land before the render that disables the button.
  const isRunning = useRef(false);

  const mutation = useMutation({
    mutationFn: (input: Input) => perform(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error, input) => void onError?.(toApiError(error), input),
  });

  async function run(input: Input): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;

    const mayRun = !signedIn || (await ensureSignedIn());
    if (mayRun) await Promise.allSettled([mutation.mutateAsync(input)]);
    isRunning.current = false;
  }

  return {
    run: input => void run(input),
    pending: mutation.isPending,
    error: mutation.error && toApiError(mutation.error),
    reset: mutation.reset,
  };
}
